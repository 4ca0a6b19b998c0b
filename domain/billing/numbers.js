import { localDate } from '../time/calendar.js';

/** Numbers restart with the agency's own year. */
export const numberingYear = (now, timeZone) => localDate(now, timeZone).slice(0, 4);

export const documentNumber = (prefix, year, sequence) =>
  `${prefix}-${year}-${String(sequence).padStart(4, '0')}`;
