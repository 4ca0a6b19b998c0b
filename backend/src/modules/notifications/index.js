import { z } from 'zod';
import { pageQuery } from '#domain/fields.js';
import { seenSchema } from '#domain/notifications/schemas.js';
import { MEMBERS } from '../../middleware/authenticate.js';
import { emailUnseen } from './emailDelivery.js';
import {
  countUnread,
  listNotifications,
  listReminders,
  markSeen,
  markSeenWhere,
} from './inboxService.js';
import { pushUnsent } from './pushDelivery.js';

// A provider who does one of these has the job in front of them.
const ANSWERS = ['accepted', 'offer-declined', 'acknowledged', 'returned', 'checked-in'];

export const routes = [
  {
    method: 'get',
    path: '/notifications',
    summary: "The caller's inbox, newest first, with its count of unread",
    access: MEMBERS,
    query: pageQuery.extend({ unread: z.stringbool().optional() }),
    handle: (ctx, { query }) => listNotifications(ctx, query),
  },
  {
    method: 'get',
    path: '/notifications/unread',
    summary: "How many of the caller's notifications are unread",
    access: MEMBERS,
    handle: countUnread,
  },
  {
    method: 'post',
    path: '/notifications/seen',
    summary: 'Mark as seen: these ids, all about one record, or all up to and including one',
    access: MEMBERS,
    body: seenSchema,
    handle: (ctx, { body }) => markSeen(ctx, body),
  },
  {
    method: 'get',
    path: '/reminders',
    summary: "The reminders that the caller's device should set for accepted jobs, soonest first",
    access: MEMBERS,
    handle: listReminders,
  },
];

export const listeners = {
  'offers.seen': (ctx, { assignmentIds }) =>
    assignmentIds.length &&
    markSeenWhere(ctx, (query) =>
      query.where('kind', '=', 'offer').where('recordId', 'in', assignmentIds),
    ),
  'assignment.changed': (ctx, { after, action }) =>
    ctx.user?.role === 'provider' &&
    ANSWERS.includes(action) &&
    markSeenWhere(ctx, (query) => query.where('recordId', '=', after.id)),
};

export const sweeps = { pushUnsent, emailUnseen };
