// Changing and cancelling assignments: one, a team, or the later dates of a series.
import {
  changesTerms,
  changesTime,
  needsAcknowledging,
  NO_HOLD_FLAGS,
} from '#domain/assignments/changes.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { assignmentFields, SEAT_FIELDS, withJobTimeChecks } from '#domain/assignments/schemas.js';
import { timesOnDate } from '#domain/assignments/series.js';
import {
  allows,
  isBooked,
  isEditable,
  statusAfter,
  wrongStatus,
} from '#domain/assignments/states.js';
import { parseFields } from '#domain/fields.js';
import { describeClash, findClash } from '#domain/matching/eligibility.js';
import { differences, groupBy, pick } from '#domain/records.js';
import { addDays, daysBetween, localDate } from '#domain/time/calendar.js';
import { rangeOf } from '#domain/time/instants.js';
import { lockPerson } from '../../runtime/createRuntime.js';
import { clientsNamed } from './clientQueries.js';
import { recheckJobs } from '../matching/recheckService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { reissueOffers } from '../offers/offerService.js';
import { withdrawPendingOffers } from '../offers/offerStore.js';
import { candidatesById, spanOf } from '../providers/roster.js';
import { changeAssignment, findAssignment, othersInScope } from './assignmentStore.js';
import { derivedColumns, locateJob } from './bookingService.js';

const timesSchema = withJobTimeChecks(assignmentFields.pick({ start: true, end: true }));

/** The new place columns, when the edit moves the job. A new address drops the old pin. */
export const locateEdit = async (ctx, id, edit) => {
  const job = await findAssignment(ctx, id);
  const changed = differences(job, pick(edit, ['address', 'lat', 'lng']));
  if (!Object.keys(changed).length) return {};
  const pin = 'lat' in changed || 'lng' in changed ? pick(edit, ['lat', 'lng']) : {};
  const address = edit.address ?? job.address;
  return { address, ...(await locateJob(ctx, { address, ...pin })) };
};

/** What an edit of `edited` means for another assignment in its scope. */
const carriedOver = (other, edited, changes, timeZone) => {
  const shared = Object.fromEntries(
    Object.entries(changes).filter(
      ([name]) => other.seat === edited.seat || !SEAT_FIELDS.includes(name),
    ),
  );
  if (!changesTime(changes)) return shared;
  const times = { ...pick(edited, ['start', 'end']), ...pick(changes, ['start', 'end']) };
  if (other.start === edited.start) return { ...shared, ...times };
  const moved = daysBetween(localDate(edited.start, timeZone), localDate(times.start, timeZone));
  return {
    ...shared,
    ...timesOnDate(times, addDays(localDate(other.start, timeZone), moved), timeZone),
  };
};

const applyEdit = async (ctx, job, wanted) => {
  const typed = differences(job, wanted);
  if (!Object.keys(typed).length) return null;
  const edited = { ...job, ...typed };
  const clientFor = await clientsNamed(ctx, [edited.clientName]);
  const changes = differences(job, {
    ...typed,
    ...derivedColumns(edited, clientFor(edited.clientName), ctx.agency),
  });
  const consequences = {
    editCount: job.editCount + 1,
    ...(changesTerms(changes) && { version: job.version + 1 }),
    ...(isBooked(job) && needsAcknowledging(changes) && { awaitingAcknowledgement: true }),
  };
  const fields = Object.keys(typed).filter((name) => name in assignmentFields.shape);
  const details = { fields, ...(changesTime(changes) && { was: pick(job, ['start', 'end']) }) };
  return {
    job: await changeAssignment(
      ctx,
      job,
      { ...changes, ...consequences },
      { action: 'edited', details },
    ),
    changes,
  };
};

// Judged after every date has moved, so that a series can shift onto its own old times.
const refuseClashes = async (ctx, providerId, jobs) => {
  const { authId } = await ctx.db
    .selectFrom('users')
    .select('authId')
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow();
  await lockPerson(ctx.db, authId);
  const [holder] = await candidatesById(ctx, [providerId], spanOf(jobs));
  for (const job of jobs) {
    const clash = findClash(holder, { id: job.id, ...rangeOf(job) });
    if (clash) {
      const message = `${holder.name} holds this job, and the new time clashes. ${describeClash(clash, ctx.agency.timeZone)}`;
      throw dispatchProblem('overlapping_assignment', { message, fields: { start: message } });
    }
  }
};

const clashesElsewhere = async (ctx, providerId, jobs) => {
  const [holder] = await candidatesById(ctx, [providerId], spanOf(jobs), { ownView: true });
  return jobs.some((job) => findClash(holder, { id: job.id, ...rangeOf(job) }));
};

const followUp = async (ctx, edits) => {
  const jobsWhere = (test) =>
    edits.filter(({ job, changes }) => test(job, changes)).map(({ job }) => job);
  for (const [providerId, jobs] of groupBy(
    jobsWhere((job, changes) => isBooked(job) && needsAcknowledging(changes)),
    'providerId',
  )) {
    await refuseClashes(ctx, providerId, jobs);
    await notifyAboutJobs(
      ctx,
      [providerId],
      (await clashesElsewhere(ctx, providerId, jobs)) ? 'changed-with-clash' : 'changed',
      jobs,
    );
  }
  await reissueOffers(
    ctx,
    jobsWhere((job, changes) => job.status === 'offered' && changesTerms(changes)),
  );
  await recheckJobs(ctx, { assignmentIds: edits.map(({ job }) => job.id) });
};

export const editAssignment = async (
  ctx,
  id,
  { version, editCount, dates, wholeTeam, lat: _lat, lng: _lng, ...fields },
  place,
) => {
  const job = await findAssignment(ctx, id);
  if (!isEditable(job)) throw wrongStatus(job, 'edited');
  if (version !== job.version || (editCount ?? job.editCount) !== job.editCount)
    throw dispatchProblem('stale_assignment');
  parseFields(timesSchema, { ...job, ...fields });

  const changes = { ...differences(job, fields), ...place };
  const edits = [await applyEdit(ctx, job, changes)];
  for (const other of (await othersInScope(ctx, job, { dates, wholeTeam })).filter(isEditable)) {
    edits.push(await applyEdit(ctx, other, carriedOver(other, job, changes, ctx.agency.timeZone)));
  }
  await followUp(ctx, edits.filter(Boolean));
};

export const cancelAssignment = async (ctx, id, { reason = null, billable = false, ...scope }) => {
  const first = await findAssignment(ctx, id);
  const jobs = [
    first,
    ...(await othersInScope(ctx, first, scope)).filter((job) => allows(job, 'cancel')),
  ];
  const toTell = [];
  for (const job of jobs) {
    const status = statusAfter(job, 'cancel');
    const withdrawn = await withdrawPendingOffers(ctx, job, 'cancelled');
    // The holder stays on the record, since a late cancellation can be paid.
    const changes = {
      status,
      cancelledAt: ctx.now,
      cancelledBy: ctx.user.id,
      cancelReason: reason,
      cancellationBillable: billable,
      autoOffer: null,
      ...NO_HOLD_FLAGS,
    };
    await changeAssignment(ctx, job, changes, {
      action: 'cancelled',
      details: { reason, billable },
    });
    toTell.push(
      ...[job, ...withdrawn]
        .filter(({ providerId }) => providerId)
        .map(({ providerId }) => ({ ...job, providerId })),
    );
  }
  for (const [providerId, theirs] of groupBy(toTell, 'providerId'))
    await notifyAboutJobs(ctx, [providerId], 'cancelled', theirs);
};
