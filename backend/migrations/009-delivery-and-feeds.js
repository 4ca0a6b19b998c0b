import { addColumns, createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  await addColumns(db, 'notifications', {
    recordId: 'text?',
    pushPendingSince: 'text?',
    emailDueAt: 'text?',
    emailTries: 'integer=0',
  });
  const index = (name, columns, where) =>
    createIndex(db, 'notifications', name, columns, { where });
  await index('unread', ['userId', 'recordId'], '"seenAt" is null');
  await index('push', ['pushPendingSince'], '"pushPendingSince" is not null');
  await index('email', ['emailDueAt'], '"emailDueAt" is not null');

  await createTable(
    db,
    'calendarFeeds',
    {
      userId: '>users',
      secretHash: 'text?',
      createdAt: 'text?',
      includeAddress: 'boolean=false',
      revision: 'integer=0',
    },
    ['userId'],
  );
  await createIndex(db, 'calendarFeeds', 'secret', ['secretHash'], { unique: true });

  // A job as it stood when a provider stopped holding it, which their calendar shows as cancelled.
  await createTable(
    db,
    'releasedJobs',
    {
      providerId: '>users',
      assignmentId: '>assignments',
      reference: 'text',
      start: 'text',
      end: 'text',
      revision: 'integer',
    },
    ['providerId', 'assignmentId'],
  );
};
