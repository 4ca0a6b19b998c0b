import { createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  await createTable(db, 'threads', {
    id: 'text',
    agencyId: '>agencies',
    providerId: '>users',
    lastSequence: 'integer=0',
    // Empty until the first message, so that both databases sort silent threads last.
    lastMessageAt: "text=''",
  });
  await createIndex(db, 'threads', 'provider', ['providerId'], { unique: true });
  await createIndex(db, 'threads', 'recent', ['agencyId', 'lastMessageAt', 'id']);

  await createTable(
    db,
    'messages',
    {
      threadId: '>threads',
      sequence: 'integer',
      id: 'text',
      senderId: '>users',
      clientId: 'text',
      body: 'text',
      assignmentId: '>assignments?',
      sentAt: 'text',
    },
    ['threadId', 'sequence'],
  );
  await createIndex(db, 'messages', 'once', ['threadId', 'senderId', 'clientId'], { unique: true });

  await createTable(
    db,
    'threadReaders',
    { userId: '>users', threadId: '>threads', unread: 'integer' },
    ['userId', 'threadId'],
  );
};
