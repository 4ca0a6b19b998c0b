import {
  clientEditSchema,
  clientSchema,
  listEntryFilterSchema,
  listEntrySchema,
  nameSearchSchema,
  siteSchema,
} from '#domain/clients/schemas.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { locateJob } from '../assignments/bookingService.js';
import { createClient, editClient, listClients, showClient } from './clientService.js';
import { listConsumers, listEntries, putOnList, takeOffList } from './listService.js';
import { addSite, removeSite, replaceSite } from './siteService.js';

const siteAction = (method, path, summary, act, more) => ({
  method,
  path: `/clients/:id/sites${path}`,
  summary: `${summary}; the reply is the client`,
  access: ADMINS,
  ...more,
  handle: async (ctx, { params, body, prepared }) => {
    await act(ctx, params, { ...body, ...prepared });
    return showClient(ctx, params.id);
  },
});

const takesSite = { body: siteSchema, prepare: (ctx, { body }) => locateJob(ctx, body) };

export const routes = [
  {
    method: 'get',
    path: '/clients',
    summary: "The agency's clients with their sites, by name",
    access: ADMINS,
    query: nameSearchSchema,
    handle: (ctx, { query }) => listClients(ctx, query),
  },
  {
    method: 'post',
    path: '/clients',
    summary: 'Add a client. Booking a job under a new name also adds one',
    access: ADMINS,
    status: 201,
    body: clientSchema,
    handle: (ctx, { body }) => createClient(ctx, body),
  },
  {
    method: 'get',
    path: '/clients/:id',
    summary: 'One client',
    access: ADMINS,
    handle: (ctx, { params }) => showClient(ctx, params.id),
  },
  {
    method: 'patch',
    path: '/clients/:id',
    summary: "Change a client's name, default rates or required credentials",
    access: ADMINS,
    body: clientEditSchema,
    handle: (ctx, { params, body }) => editClient(ctx, params.id, body),
  },
  siteAction('post', '', 'Save a site', addSite, { ...takesSite, status: 201 }),
  siteAction('put', '/:siteId', 'Replace a site', replaceSite, takesSite),
  siteAction('delete', '/:siteId', 'Remove a site', removeSite),
  {
    method: 'get',
    path: '/consumers',
    summary: 'The consumers named on jobs or lists, by name',
    access: ADMINS,
    query: nameSearchSchema,
    handle: (ctx, { query }) => listConsumers(ctx, query),
  },
  {
    method: 'get',
    path: '/list-entries',
    summary: 'Who is on the preferred and do-not-send lists',
    access: ADMINS,
    query: listEntryFilterSchema,
    handle: (ctx, { query }) => listEntries(ctx, query),
  },
  {
    method: 'post',
    path: '/list-entries',
    summary: "Put a provider on a client's or consumer's list, which takes them off the other",
    access: ADMINS,
    status: 201,
    body: listEntrySchema,
    handle: (ctx, { body }) => putOnList(ctx, body),
  },
  {
    method: 'delete',
    path: '/list-entries/:id',
    summary: 'Take a provider off a list',
    access: ADMINS,
    handle: (ctx, { params }) => takeOffList(ctx, params.id),
  },
];
