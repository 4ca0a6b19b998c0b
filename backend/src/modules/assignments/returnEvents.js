import { pageOf } from '../../db/rows.js';
import { findAssignment } from './assignmentStore.js';

export const listReturns = async (ctx, id, page) => {
  await findAssignment(ctx, id);
  const returns = ctx.db.selectFrom('returnEvents').selectAll().where('assignmentId', '=', id);
  return pageOf(returns, page, ['id'], 'desc');
};
