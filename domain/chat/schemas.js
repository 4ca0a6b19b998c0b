import { z } from 'zod';
import { oneOf, optional, pageQuery, recordId, text, wholeNumber } from '../fields.js';

export const MAX_MESSAGE_LENGTH = 2000;
const MAX_SEQUENCE = 2 ** 31 - 1;

export const messageBody = text('Message', MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  threadId: recordId('Thread'),
  clientId: text('Client id', 100),
  body: messageBody,
  assignmentId: optional(recordId('Job')),
});

export const messagePageSchema = pageQuery.extend({
  cursor: wholeNumber('Cursor', 1, MAX_SEQUENCE).optional(),
});

export const readSchema = z.object({
  sequence: wholeNumber('Sequence', 0, MAX_SEQUENCE).optional(),
});

export const threadFilterSchema = z.object({
  search: optional(text('Search')),
  providerId: recordId('Provider').optional(),
  unread: oneOf('Unread', ['true']).optional(),
});
