import { providerEditSchema, providerFilterSchema } from '#domain/accounts/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { sliceOf } from '../../db/rows.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { setMemberActive } from '../accounts/membershipService.js';
import {
  filterProviders,
  findProvider,
  locateHome,
  presentListedProvider,
  saveProvider,
} from './providerService.js';

const setActive =
  (active) =>
  async (ctx, { params }) => {
    await setMemberActive(ctx, { id: params.id, role: 'provider' }, active);
    return findProvider(ctx, params.id);
  };

export const routes = [
  {
    method: 'get',
    path: '/providers',
    summary: "The agency's providers, by name",
    access: ADMINS,
    query: providerFilterSchema.extend(pageQuery.shape),
    handle: async (ctx, { query }) => {
      const page = sliceOf(await filterProviders(ctx, query), query);
      return { ...page, items: page.items.map(presentListedProvider) };
    },
  },
  {
    method: 'get',
    path: '/providers/:id',
    summary: 'One provider',
    access: ADMINS,
    handle: (ctx, { params }) => findProvider(ctx, params.id),
  },
  {
    method: 'patch',
    path: '/providers/:id',
    summary: "Change a provider's profile, staff flag or rating",
    access: ADMINS,
    body: providerEditSchema,
    prepare: (ctx, { body }) => locateHome(ctx, body),
    handle: (ctx, { params, body, prepared }) => saveProvider(ctx, params.id, body, prepared),
  },
  {
    method: 'post',
    path: '/providers/:id/deactivate',
    summary: 'End a membership: withdraws their offers and flags their booked jobs',
    access: ADMINS,
    body: NOTHING,
    handle: setActive(false),
  },
  {
    method: 'post',
    path: '/providers/:id/reactivate',
    summary: 'Restore a membership',
    access: ADMINS,
    body: NOTHING,
    handle: setActive(true),
  },
];
