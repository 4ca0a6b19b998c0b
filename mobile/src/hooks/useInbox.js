// The inbox, its unread count, and the provider's calendar feed.
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

const INBOX = { live: ['notification'], saved: true };
const FEED_URL = '/me/calendar-feed';

export const useInbox = (unread) =>
  useList('/notifications', { ...INBOX, params: { unread: unread || null } });

export const useUnreadCount = () => useRecord('/notifications/unread', INBOX).data?.unread ?? 0;

/** Takes one of `{ids}`, `{recordId}` and `{upToId}`. */
export const useMarkRead = () =>
  useWrite((data) => ({ url: '/notifications/seen', data }), { changes: ['notification'] });

export const useCalendarFeed = () => useRecord(FEED_URL, { live: ['calendarFeed'], saved: true });

/** "post" makes a new address, "patch" sets options and "delete" turns the feed off. */
export const useFeedWrite = (method, options) =>
  useWrite((data) => ({ method, url: FEED_URL, data }), { changes: ['calendarFeed'], ...options });
