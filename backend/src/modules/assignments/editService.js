// Changing and cancelling assignments: one, a team, or the later dates of a series.
import {
  changesTerms,
  changesTime,
  needsAcknowledging,
  NO_HOLD_FLAGS,
  refuseStaleCopy,
} from '#domain/assignments/changes.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { assignmentFields, withJobTimeChecks } from '#domain/assignments/schemas.js';
import { carriedOver } from '#domain/assignments/series.js';
import {
  allows,
  isBooked,
  isEditable,
  statusAfter,
  wrongStatus,
} from '#domain/assignments/states.js';
import { isLateCancellation } from '#domain/billing/terms.js';
import { parseFields } from '#domain/fields.js';
import { describeClash, findClash } from '#domain/matching/eligibility.js';
import { differences, groupBy, pick } from '#domain/records.js';
import { rangeOf } from '#domain/time/instants.js';
import { clientsNamed, forgetUnusedConsumer, rememberConsumers } from '../clients/clientQueries.js';
import { recheckJobs } from '../matching/recheckService.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { reissueOffers, tellProviders } from '../offers/offerService.js';
import { withdrawPendingOffers } from '../offers/offerStore.js';
import { candidatesById, holdPerson, spanOf } from '../providers/roster.js';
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

const applyEdit = async (ctx, job, wanted) => {
  const typed = differences(job, wanted);
  if (!Object.keys(typed).length) return null;
  const edited = { ...job, ...typed };
  const clientFor = await clientsNamed(ctx, [edited.clientName]);
  const changes = differences(job, {
    ...typed,
    ...derivedColumns(edited, clientFor(edited.clientName), ctx.agency),
  });
  if (!Object.keys(changes).length) return null;
  const consequences = {
    editCount: job.editCount + 1,
    ...(changesTerms(changes) && { version: job.version + 1 }),
    ...(isBooked(job) && needsAcknowledging(changes) && { awaitingAcknowledgement: true }),
  };
  const fields = Object.keys(changes).filter((name) => name in assignmentFields.shape);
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

const clashOf = (holder, job) => findClash(holder, { id: job.id, ...rangeOf(job) });

// Judged after every date has moved, so that a series can shift onto its own old times.
const checkAndTellHolder = async (ctx, providerId, jobs, moved) => {
  const span = spanOf(jobs);
  const [holder] = await candidatesById(ctx, [providerId], span);
  const clash = moved.map((job) => clashOf(holder, job)).find(Boolean);
  if (clash) {
    const message = `${holder.name} holds this job, and the new time clashes. ${describeClash(clash, ctx.agency.timeZone)}`;
    throw dispatchProblem('overlapping_assignment', { message, fields: { start: message } });
  }
  const everywhere = await holdPerson(ctx, holder, span);
  const clashesElsewhere = moved.some((job) => clashOf(everywhere, job));
  await notifyAboutJobs(
    ctx,
    [providerId],
    clashesElsewhere ? 'changed-with-clash' : 'changed',
    jobs,
  );
  if (moved.length)
    await ctx.emit('bookings.moved', { providerId, assignmentIds: moved.map(({ id }) => id) });
};

const followUp = async (ctx, edits) => {
  const jobsWhere = (test) =>
    edits.filter(({ job, changes }) => test(job, changes)).map(({ job }) => job);
  const moved = new Set(jobsWhere((_job, changes) => changesTime(changes)));
  for (const [providerId, jobs] of groupBy(
    jobsWhere((job, changes) => isBooked(job) && needsAcknowledging(changes)),
    'providerId',
  )) {
    await checkAndTellHolder(
      ctx,
      providerId,
      jobs,
      jobs.filter((job) => moved.has(job)),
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
  refuseStaleCopy(job, { version, editCount });
  parseFields(timesSchema, { ...job, ...fields });

  const changes = { ...differences(job, fields), ...place };
  const edits = [await applyEdit(ctx, job, changes)];
  for (const other of (await othersInScope(ctx, job, { dates, wholeTeam })).filter(isEditable)) {
    edits.push(await applyEdit(ctx, other, carriedOver(other, job, changes, ctx.agency.timeZone)));
  }
  if ('consumerName' in changes) {
    await forgetUnusedConsumer(ctx, job.consumerKey);
    await rememberConsumers(ctx, [changes]);
  }
  await followUp(ctx, edits.filter(Boolean));
};

export const cancelAssignment = async (ctx, id, { reason = null, billable: chosen, ...scope }) => {
  const first = await findAssignment(ctx, id);
  const jobs = [
    first,
    ...(await othersInScope(ctx, first, scope)).filter((job) => allows(job, 'cancel')),
  ];
  const toTell = [];
  for (const job of jobs) {
    const status = statusAfter(job, 'cancel');
    const billable = chosen ?? isLateCancellation(job, ctx.now);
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
  await tellProviders(ctx, 'cancelled', toTell);
};
