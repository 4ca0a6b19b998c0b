import { pageQuery } from '#domain/fields.js';
import { MEMBERS } from '../../middleware/authenticate.js';
import { listNotifications } from './notificationService.js';

export const routes = [
  {
    method: 'get',
    path: '/notifications',
    summary: "The caller's inbox, newest first",
    access: MEMBERS,
    query: pageQuery,
    handle: (ctx, { query }) => listNotifications(ctx, query),
  },
];
