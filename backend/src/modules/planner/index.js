import { pageQuery } from '#domain/fields.js';
import { planRequestSchema, rescueSchema, sendPlanSchema } from '#domain/planner/schemas.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { jobAction } from '../assignments/jobAction.js';
import { discardPlan, listPlanRows, showCurrentPlan, startPlan } from './planService.js';
import { applyRescue, suggestRescue } from './rescueService.js';
import { sendPlan } from './sendService.js';

export const routes = [
  {
    method: 'post',
    path: '/plans',
    summary: "Start planning the open jobs of 1 to 7 days. It replaces the agency's last plan",
    access: ADMINS,
    body: planRequestSchema,
    status: 202,
    handle: (ctx, { body, runtime }) => startPlan(ctx, body, runtime),
  },
  {
    method: 'get',
    path: '/plans/current',
    summary: "The agency's plan with its progress, proposal or outcome, as `{plan}`; null if none",
    access: ADMINS,
    handle: showCurrentPlan,
  },
  {
    method: 'get',
    path: '/plans/:id/rows',
    summary: 'The calendars of the providers in a proposal',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { params, query }) => listPlanRows(ctx, params.id, query),
  },
  {
    method: 'delete',
    path: '/plans/:id',
    summary: 'Cancel a running plan, or discard a finished one',
    access: ADMINS,
    handle: (ctx, { params }) => discardPlan(ctx, params.id),
  },
  {
    method: 'post',
    path: '/plans/:id/send',
    summary: 'Offer each proposed job to its provider, skipping whatever has changed since',
    access: ADMINS,
    body: sendPlanSchema,
    transaction: false,
    handle: (ctx, { params, body, runtime }) => sendPlan(ctx, params.id, body, runtime),
  },
  {
    method: 'get',
    path: '/assignments/:id/rescue',
    summary: 'When nobody is free: the shortest chain of moves that frees someone',
    access: ADMINS,
    handle: (ctx, { params }) => suggestRescue(ctx, params.id),
  },
  jobAction('rescue', ADMINS, 'Make the moves of a rescue, all or none', applyRescue, rescueSchema),
];
