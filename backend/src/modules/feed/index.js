import { feedOptionsSchema } from '#domain/notifications/schemas.js';
import { PROVIDERS, PUBLIC } from '../../middleware/authenticate.js';
import { NOTHING, RawReply } from '../../middleware/mountRoute.js';
import { calendarText, rememberRelease } from './calendarService.js';
import { renewFeed, revokeFeed, setFeedOptions, showFeed } from './feedService.js';

const own = { path: '/me/calendar-feed', access: PROVIDERS };

export const routes = [
  { ...own, method: 'get', summary: 'Whether the caller has a calendar feed', handle: showFeed },
  {
    ...own,
    method: 'post',
    summary: 'Make a new secret address, shown only in this reply; the old one stops working',
    body: NOTHING,
    // Its own transaction keeps the secret out of the replies stored for an Idempotency-Key.
    transaction: false,
    handle: ({ agency, user }, { runtime }) => runtime.write({ agency, user }, renewFeed),
  },
  {
    ...own,
    method: 'patch',
    summary: 'Choose whether the feed shows street addresses',
    body: feedOptionsSchema,
    handle: (ctx, { body }) => setFeedOptions(ctx, body),
  },
  { ...own, method: 'delete', summary: 'Turn the calendar feed off', handle: revokeFeed },
  {
    method: 'get',
    path: '/calendars/:secret.ics',
    summary: "A provider's jobs as iCalendar; the secret stands in for a token",
    access: PUBLIC,
    handle: async (ctx, { params }) => {
      const text = await calendarText(ctx, params.secret);
      return new RawReply((response) => response.type('text/calendar').send(text));
    },
  },
];

export const listeners = { 'assignment.changed': rememberRelease };
