// Limits that every node shares. One statement counts and reads, so parallel tries cannot slip past.
import { sql } from 'kysely';
import { ATTEMPT_LIMITS } from '#domain/accounts/policy.js';
import { problem } from '#domain/problems.js';
import { addMinutes } from '#domain/time/instants.js';

export const spendAttempt = async ({ db, now }, limit, subject) => {
  const { max, minutes } = ATTEMPT_LIMITS[limit];
  const expiresAt = addMinutes(now, minutes);
  const lapsed = sql`"attemptCounts"."expiresAt" <= ${now}`;
  const { count } = await db
    .insertInto('attemptCounts')
    .values({ key: `${limit}:${subject}`, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else "attemptCounts"."count" + 1 end`,
        expiresAt: sql`case when ${lapsed} then ${expiresAt} else "attemptCounts"."expiresAt" end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > max) throw problem('too_many_requests');
};

/** For limits that count failures alone: gives back the attempt that succeeded. */
export const refundAttempt = ({ db }, limit, subject) =>
  db
    .updateTable('attemptCounts')
    .set({ count: sql`"count" - 1` })
    .where('key', '=', `${limit}:${subject}`)
    .execute();
