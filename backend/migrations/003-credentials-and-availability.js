import { createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  // Documents live in the database, so that one backup holds everything and every node sees them.
  await createTable(db, 'files', {
    id: 'text',
    agencyId: '>agencies',
    ownerId: '>users',
    mimeType: 'text',
    size: 'integer',
    pageCount: 'integer',
    createdAt: 'text',
    // Last, since SQLite reads through a large value to reach any column after it.
    thumbnail: 'bytes?',
    bytes: 'bytes',
  });

  await createTable(db, 'credentials', {
    id: 'text',
    agencyId: '>agencies',
    providerId: '>users',
    type: 'text',
    typeKey: 'text',
    number: 'text',
    issuer: 'text',
    issuedOn: 'text?',
    expiresOn: 'text?',
    language: 'text?',
    state: 'text?',
    fileId: '>files?',
    status: 'text',
    verifiedAt: 'text?',
    reviewedBy: '>users?',
    reviewedAt: 'text?',
    reviewMethod: 'text?',
    rejectReason: 'text?',
    revoked: 'boolean=false',
    renewsId: '>credentials?',
    // The last expiry notice: the date that it was about, and how many days ahead it was due.
    noticeFor: 'text?',
    noticeDays: 'integer?',
    version: 'integer=1',
    createdAt: 'text',
    deletedAt: 'text?',
  });
  await createIndex(db, 'credentials', 'provider', ['providerId']);
  await createIndex(db, 'credentials', 'status', ['agencyId', 'status', 'expiresOn']);
  await createIndex(db, 'credentials', 'list', ['agencyId', 'id']);
  await createIndex(db, 'credentials', 'file', ['fileId'], { where: '"fileId" is not null' });

  await createTable(db, 'availabilityBlocks', {
    id: 'text',
    providerId: '>users',
    weekday: 'integer?',
    date: 'text?',
    startTime: 'text',
    endTime: 'text',
    kind: 'text',
  });
  await createIndex(db, 'availabilityBlocks', 'provider', ['providerId', 'date']);
};
