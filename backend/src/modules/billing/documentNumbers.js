import { sql } from 'kysely';
import { documentNumber, numberingYear } from '#domain/billing/numbers.js';

/** The owner's next number. The counter never goes back, so a deleted draft's number stays unused. */
export const nextNumber = async ({ db, agency, now }, prefix, ownerId) => {
  const year = numberingYear(now, agency.timeZone);
  const { last } = await db
    .insertInto('documentCounters')
    .values({ ownerId, year, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'year'])
        .doUpdateSet({ last: sql`"documentCounters"."last" + 1` }),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return documentNumber(prefix, year, last);
};
