import { z } from 'zod';
import { pageQuery } from '#domain/fields.js';

/** A page of invoices or bills. `brief` leaves out their lines and jobs, which can be thousands. */
export const documentPageQuery = pageQuery.extend({ brief: z.stringbool().optional() });
