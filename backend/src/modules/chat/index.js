import {
  messagePageSchema,
  messageSchema,
  readSchema,
  threadFilterSchema,
} from '#domain/chat/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { pick } from '#domain/records.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import { listMessages, sendMessage } from './messageService.js';
import { describeStanding } from './standingService.js';
import {
  countUnread,
  joinThreadRooms,
  listThreads,
  markRead,
  openThread,
  showThread,
  threadLock,
} from './threadService.js';

export const routes = [
  {
    method: 'get',
    path: '/threads',
    summary: "The caller's threads, the latest message first",
    access: MEMBERS,
    query: threadFilterSchema.extend(pageQuery.shape),
    handle: (ctx, { query }) => listThreads(ctx, query),
  },
  {
    method: 'get',
    path: '/threads/unread',
    summary: 'How many messages the caller has not read',
    access: MEMBERS,
    handle: countUnread,
  },
  {
    method: 'get',
    path: '/threads/:id',
    summary: 'One thread',
    access: MEMBERS,
    handle: (ctx, { params }) => showThread(ctx, params.id),
  },
  {
    method: 'get',
    path: '/threads/:id/standing',
    summary: "Whether the thread's provider is working, free or off now, and their next job",
    access: ADMINS,
    handle: (ctx, { params }) => describeStanding(ctx, params.id),
  },
  {
    method: 'get',
    path: '/threads/:id/messages',
    summary: "A thread's messages, newest first",
    access: MEMBERS,
    query: messagePageSchema,
    handle: (ctx, { params, query }) => listMessages(ctx, params.id, query),
  },
  {
    method: 'post',
    path: '/threads/:id/messages',
    summary: 'Send a message without a socket',
    access: MEMBERS,
    status: 201,
    body: messageSchema.omit({ threadId: true }),
    holds: ({ params }) => threadLock(params.id),
    handle: (ctx, { params, body }) => sendMessage(ctx, { ...body, threadId: params.id }),
  },
  {
    method: 'post',
    path: '/threads/:id/read',
    summary: 'Mark messages read, up to a sequence number or else all',
    access: MEMBERS,
    body: readSchema,
    holds: ({ params }) => threadLock(params.id),
    handle: (ctx, { params, body }) => markRead(ctx, params.id, body),
  },
];

export const socketEvents = {
  'message:send': {
    payload: messageSchema,
    holds: ({ threadId }) => threadLock(threadId),
    handle: async (ctx, payload) => pick(await sendMessage(ctx, payload), ['id', 'state']),
  },
};

export const listeners = { 'user.joined': openThread };
export const onConnect = joinThreadRooms;
