// An admin's verdict on a credential, and the record of it.
import { CREDENTIAL_FIELDS } from '#domain/credentials/schemas.js';
import { pick } from '#domain/records.js';
import { newId, pageOf } from '../../db/rows.js';
import { notify } from '../notifications/notificationService.js';
import { changeCredential, findCredential } from './credentialStore.js';

const recordVerdict = async (ctx, before, verdict, { method = 'document', note }, changes) => {
  await ctx.db
    .insertInto('credentialReviews')
    .values({
      id: newId(),
      credentialId: before.id,
      reviewerId: ctx.user.id,
      verdict,
      method,
      note,
      fields: pick(before, CREDENTIAL_FIELDS),
      at: ctx.now,
    })
    .execute();
  await notify(ctx, [before.providerId], {
    kind: `credential-${verdict}`,
    message: `A credential was ${verdict}`,
    record: { kind: 'credential', id: before.id },
  });
  return changeCredential(ctx, before, {
    ...changes,
    reviewedBy: ctx.user.id,
    reviewedAt: ctx.now,
    reviewMethod: method,
  });
};

export const verifyCredential = async (ctx, id, { version, ...review }) => {
  const before = await findCredential(ctx, id, version);
  if (before.verifiedAt) return before;
  return recordVerdict(ctx, before, 'verified', review, {
    // An expired credential can still be checked, to cover work done while it was valid.
    status: before.status === 'expired' ? 'expired' : 'verified',
    verifiedAt: ctx.now,
    rejectReason: null,
    revoked: false,
  });
};

/** Rejecting a verified credential revokes it. */
export const rejectCredential = async (ctx, id, { version, reason, method }) => {
  const before = await findCredential(ctx, id, version);
  if (before.rejectReason === reason) return before;
  const revoked = before.revoked || before.verifiedAt != null;
  return recordVerdict(
    ctx,
    before,
    revoked ? 'revoked' : 'rejected',
    { method, note: reason },
    // The new version stops a colleague from verifying what they saw before this verdict.
    {
      status: 'rejected',
      verifiedAt: null,
      rejectReason: reason,
      revoked,
      version: before.version + 1,
    },
  );
};

export const listReviews = async (ctx, id, page) => {
  await findCredential(ctx, id);
  const reviews = ctx.db
    .selectFrom('credentialReviews')
    .innerJoin('users', 'users.id', 'reviewerId')
    .selectAll('credentialReviews')
    .select('users.name as reviewerName')
    .where('credentialId', '=', id);
  return pageOf(reviews, page, ['credentialReviews.id'], 'desc');
};
