import { addColumns } from '../src/db/tables.js';

export const up = (db) => addColumns(db, 'assignments', { duringTimeOff: 'boolean=false' });
