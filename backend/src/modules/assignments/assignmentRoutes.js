import { reasonSchema } from '#domain/assignments/holding.js';
import {
  assignmentEditSchema,
  assignmentFields,
  assignmentFilterSchema,
  assignmentListSchema,
  bookingSchema,
  cancelSchema,
  checkOutSchema,
  copySchema,
  seatSchema,
  seriesAcknowledgeSchema,
  timeCorrectionSchema,
  workedTimesSchema,
} from '#domain/assignments/schemas.js';
import { countQuery, pageQuery } from '#domain/fields.js';
import { geocode } from '../../gateways/geocoder/geocode.js';
import { ADMINS, MEMBERS, PROVIDERS } from '../../middleware/authenticate.js';
import {
  countAssignments,
  listAssignments,
  listAttention,
  listHistory,
} from './assignmentLists.js';
import { showAssignment } from './assignmentViews.js';
import { addSeat, bookJob, locateJob } from './bookingService.js';
import { cancelAssignment, editAssignment, locateEdit } from './editService.js';
import {
  acknowledge,
  acknowledgeSeries,
  checkIn,
  checkOut,
  declineCorrection,
  requestCorrection,
  returnAssignment,
  setWorkedTimes,
} from './holderService.js';
import { jobAction } from './jobAction.js';
import { listReturns } from './returnEvents.js';

export const routes = [
  {
    method: 'get',
    path: '/assignments',
    summary: 'The assignments that the caller may see, by start',
    access: MEMBERS,
    query: assignmentListSchema,
    handle: (ctx, { query }) => listAssignments(ctx, query),
  },
  {
    method: 'get',
    path: '/assignment-counts',
    summary: 'How many assignments have each status, counting no further than `atMost`',
    access: ADMINS,
    query: assignmentFilterSchema.extend(countQuery.shape),
    handle: (ctx, { query }) => countAssignments(ctx, query),
  },
  {
    method: 'get',
    path: '/attention',
    summary: 'What needs a dispatcher, most pressing first',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { query }) => listAttention(ctx, query),
  },
  {
    method: 'get',
    path: '/geocode',
    summary: 'Where an address resolves to, and how precisely',
    access: ADMINS,
    query: assignmentFields.pick({ address: true }),
    handle: (ctx, { query }) => geocode(ctx, query.address),
  },
  {
    method: 'post',
    path: '/assignments',
    summary: 'Book a job. With seats or repeats, the reply is its first assignment',
    access: ADMINS,
    status: 201,
    body: bookingSchema,
    prepare: (ctx, { body }) => locateJob(ctx, body),
    handle: async (ctx, { body, prepared }) =>
      showAssignment(ctx, await bookJob(ctx, body, prepared)),
  },
  {
    method: 'get',
    path: '/assignments/:id',
    summary: 'One assignment',
    access: MEMBERS,
    handle: (ctx, { params }) => showAssignment(ctx, params.id),
  },
  {
    method: 'patch',
    path: '/assignments/:id',
    summary: 'Edit an assignment, its team or its later dates',
    access: ADMINS,
    body: assignmentEditSchema,
    prepare: (ctx, { params, body }) => locateEdit(ctx, params.id, body),
    handle: async (ctx, { params, body, prepared }) => {
      await editAssignment(ctx, params.id, body, prepared);
      return showAssignment(ctx, params.id);
    },
  },
  {
    method: 'get',
    path: '/assignments/:id/history',
    summary: 'Who did what and when, newest first',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { params, query }) => listHistory(ctx, params.id, query),
  },
  {
    method: 'get',
    path: '/assignments/:id/returns',
    summary: 'Each time that a provider gave the job back, newest first',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { params, query }) => listReturns(ctx, params.id, query),
  },
  {
    method: 'post',
    path: '/assignments/:id/seats',
    summary: 'Add a seat to a job; the reply is the new seat',
    access: ADMINS,
    status: 201,
    body: seatSchema,
    handle: async (ctx, { params, body }) =>
      showAssignment(ctx, await addSeat(ctx, params.id, body)),
  },
  jobAction(
    'cancel',
    ADMINS,
    'Cancel an assignment, its team or its later dates',
    cancelAssignment,
    cancelSchema,
  ),
  jobAction(
    'times',
    ADMINS,
    'Set the times worked, which completes the job',
    setWorkedTimes,
    timeCorrectionSchema,
  ),
  jobAction(
    'decline-correction',
    ADMINS,
    'Turn down a requested correction',
    declineCorrection,
    reasonSchema,
  ),
  jobAction('return', PROVIDERS, 'Give an accepted job back', returnAssignment, reasonSchema),
  jobAction('acknowledge', PROVIDERS, 'Acknowledge a change', acknowledge, copySchema),
  jobAction(
    'acknowledge-series',
    PROVIDERS,
    'Acknowledge changes to several dates, all or none',
    acknowledgeSeries,
    seriesAcknowledgeSchema,
  ),
  jobAction('check-in', PROVIDERS, 'Record the start of work', checkIn),
  jobAction('check-out', PROVIDERS, 'Record the end of work', checkOut, checkOutSchema),
  jobAction(
    'request-correction',
    PROVIDERS,
    'Ask for the times worked to be corrected',
    requestCorrection,
    workedTimesSchema,
  ),
];
