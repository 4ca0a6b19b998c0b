import { addColumns, createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  await addColumns(db, 'agencies', { credentialTypeEdits: "json='[]'", nightlyOn: 'text?' });

  // `fields` is the credential as the reviewer saw it.
  await createTable(db, 'credentialReviews', {
    id: 'text',
    credentialId: '>credentials',
    reviewerId: '>users',
    verdict: 'text',
    method: 'text',
    note: 'text?',
    fields: 'json',
    at: 'text',
  });
  await createIndex(db, 'credentialReviews', 'credential', ['credentialId', 'id']);

  // A row for each requirement of a completed job: the credential that met it, or else the shortfall.
  await createTable(
    db,
    'credentialProofs',
    {
      assignmentId: '>assignments',
      position: 'integer',
      requirement: 'text',
      credentialId: '>credentials?',
      fileId: '>files?',
      credential: 'json?',
      shortfall: 'text?',
      recordedAt: 'text',
    },
    ['assignmentId', 'position'],
  );
  await createIndex(db, 'credentialProofs', 'file', ['fileId'], { where: '"fileId" is not null' });
};
