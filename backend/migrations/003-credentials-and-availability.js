import { createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  // Documents live in the database, so that one backup holds everything and every node sees them.
  await createTable(db, 'files', {
    id: 'text',
    agencyId: '>agencies',
    mimeType: 'text',
    bytes: 'bytes',
    createdAt: 'text',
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
    fileType: 'text?',
    status: 'text',
    verifiedAt: 'text?',
    reviewedBy: '>users?',
    rejectReason: 'text?',
    version: 'integer=1',
    createdAt: 'text',
    deletedAt: 'text?',
  });
  await createIndex(db, 'credentials', 'provider', ['providerId']);
  await createIndex(db, 'credentials', 'status', ['agencyId', 'status', 'expiresOn']);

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
