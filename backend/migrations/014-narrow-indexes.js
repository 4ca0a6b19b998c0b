import { createIndex } from '../src/db/tables.js';

export const up = async (db) => {
  await createIndex(db, 'assignments', 'at_risk', ['agencyId'], {
    where: '"atRiskReason" is not null',
  });
  await createIndex(db, 'invoices', 'provider_status', ['providerId', 'status', 'agencyId']);
};
