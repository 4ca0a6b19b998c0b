import { createTable } from '../src/db/tables.js';

// Each agency's current plan. It is a row so that every dispatcher and every node sees the same one.
export const up = (db) =>
  createTable(
    db,
    'plans',
    {
      agencyId: '>agencies',
      id: 'text',
      status: 'text',
      progress: 'float',
      request: 'json',
      proposal: 'json?',
      outcome: 'json?',
      updatedAt: 'text',
    },
    ['agencyId'],
  );
