import { datesSchema } from '#domain/assignments/schemas.js';
import { optional, pageQuery, text } from '#domain/fields.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { listMatches } from './matchService.js';
import { recheckJobs } from './recheckService.js';

export const routes = [
  {
    method: 'get',
    path: '/assignments/:id/matches',
    summary:
      'Providers for a job, best first and the ineligible last. With dates=later, for the rest of its series',
    access: ADMINS,
    query: pageQuery.extend({ search: optional(text('Search')), ...datesSchema.shape }),
    handle: (ctx, { params, query }) => listMatches(ctx, params.id, query),
  },
];

export const listeners = { 'providers.changed': recheckJobs };
