// What invoices and client bills share: the terms, and each job's place in them.
import {
  agencyTermsSchema,
  cancellationChargeSchema,
  chargeCorrectionSchema,
  clientTermsSchema,
} from '#domain/billing/schemas.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import { jobAction } from '../assignments/jobAction.js';
import { findClient } from '../clients/clientService.js';
import { correctCharges } from './chargeCorrection.js';
import { describeJobMoney, setCancellationBillable } from './jobMoney.js';
import { fixTerms, saveTerms, termsOf } from './termsService.js';

const termsRoutes = (path, whose, body, ownerOf) => [
  {
    method: 'get',
    path,
    summary: `${whose} minimum duration, cancellation window and billing address`,
    access: ADMINS,
    handle: async (ctx, { params }) => termsOf(ctx, (await ownerOf(ctx, params)).id),
  },
  {
    method: 'put',
    path,
    summary: `Replace ${whose.toLowerCase()} terms, for jobs accepted from now on`,
    access: ADMINS,
    body,
    handle: async (ctx, input) => saveTerms(ctx, (await ownerOf(ctx, input.params)).id, input.body),
  },
];

export const routes = [
  ...termsRoutes('/billing-terms', "The agency's", agencyTermsSchema, (ctx) => ctx.agency),
  ...termsRoutes('/clients/:id/billing-terms', "A client's", clientTermsSchema, (ctx, { id }) =>
    findClient(ctx, id),
  ),
  {
    method: 'get',
    path: '/assignments/:id/billing',
    summary: "A job's terms, its worth and the documents that it is on",
    access: MEMBERS,
    handle: (ctx, { params }) => describeJobMoney(ctx, params.id),
  },
  jobAction(
    'cancellation-charge',
    ADMINS,
    'Charge or waive a cancelled job, for provider and client alike',
    setCancellationBillable,
    cancellationChargeSchema,
  ),
  jobAction(
    'charges',
    ADMINS,
    'Correct the client, reference or rates of finished work',
    correctCharges,
    chargeCorrectionSchema,
  ),
];

export const listeners = { 'assignment.changed': fixTerms };
