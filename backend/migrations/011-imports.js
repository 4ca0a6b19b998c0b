import { addColumns, createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  await createTable(db, 'imports', {
    id: 'text',
    agencyId: '>agencies',
    kind: 'text',
    createdBy: '>users',
    createdAt: 'text',
    total: 'integer',
    added: 'integer=0',
    failure: 'text?',
  });
  // Checked rows that wait to be saved, as JSON text.
  await createTable(
    db,
    'importBatches',
    { importId: '>imports', position: 'integer', rows: 'text' },
    ['importId', 'position'],
  );
  // The bookings that imports have made, so that one edited since is still known.
  await createTable(db, 'importedJobs', { agencyId: '>agencies', key: 'text' }, [
    'agencyId',
    'key',
  ]);

  // A personal invite is for one address, and carries the profile to start from.
  await addColumns(db, 'invites', {
    email: 'text?',
    profile: 'json?',
    emailDueAt: 'text?',
    emailTries: 'integer=0',
    emailedAt: 'text?',
  });
  await createIndex(db, 'invites', 'person', ['agencyId', 'email'], {
    where: 'email is not null',
  });
  await createIndex(db, 'invites', 'email_due', ['emailDueAt'], {
    where: '"emailDueAt" is not null',
  });
};
