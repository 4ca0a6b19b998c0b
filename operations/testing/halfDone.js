// What a write that stopped part way, or two that raced, would leave behind.
import { sql } from 'kysely';

const offersOfJob = (condition) =>
  `(select count(*) from offers where "assignmentId" = job.id and ${condition})`;

const FAULTS = {
  'a holder without their one accepted offer': `assignments job where "providerId" is not null
    and ${offersOfJob(`status = 'accepted' and "providerId" = job."providerId"`)} != 1`,
  'an accepted offer on a job without a holder': `assignments job where "providerId" is null
    and ${offersOfJob(`status = 'accepted'`)} > 0`,
  'a status that disagrees with the pending offers': `assignments job
    where (status = 'offered') != (${offersOfJob(`status = 'pending'`)} > 0)`,
  'a job without its history': `assignments job
    where not exists (select 1 from "assignmentHistory" where "assignmentId" = job.id)`,
  'a job number taken and not used': `agencies where "lastJobNumber" !=
    1000 + (select count(*) from assignments where "agencyId" = agencies.id)`,
  'an offer without exactly one notification': `offers where not direct and 1 != (select count(*)
    from notifications where kind = 'offer' and "userId" = offers."providerId"
      and "assignmentId" = offers."assignmentId")`,
  'two jobs of one provider that overlap': `assignments one join assignments other
    on one."providerId" = other."providerId" and one.id < other.id
      and one.start < other."end" and other.start < one."end"`,
  'an invoice without its line or its job': `invoices
    where not exists (select 1 from "invoiceLines" where "invoiceId" = invoices.id)
      or not exists (select 1 from assignments where "invoiceId" = invoices.id)`,
  'a thread that miscounts its messages': `threads
    where "lastSequence" != (select count(*) from messages where "threadId" = threads.id)`,
};

/** The names of the faults that the database has. */
export const halfDoneWork = async (db) => {
  const found = [];
  for (const [name, source] of Object.entries(FAULTS)) {
    const { rows } = await sql.raw(`select 1 from ${source} limit 1`).execute(db);
    if (rows.length) found.push(name);
  }
  return found;
};

export const rowCount = async (db, table) =>
  (await sql`select count(*) as count from ${sql.id(table)}`.execute(db)).rows[0].count;
