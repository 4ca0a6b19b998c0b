// Creating assignments.
import { referenceOf } from '#domain/assignments/kinds.js';
import { dispatchProblem } from '#domain/assignments/problems.js';
import { assignmentFields, MAX_TEAM_SEATS } from '#domain/assignments/schemas.js';
import { expandBooking } from '#domain/assignments/series.js';
import { isEditable, wrongStatus } from '#domain/assignments/states.js';
import { searchKey } from '#domain/fields.js';
import { distanceKm } from '#domain/geo/distance.js';
import { resolveLanguagePair } from '#domain/languages/languages.js';
import { pick } from '#domain/records.js';
import { insertAll, newId } from '../../db/rows.js';
import { geocode } from '../../gateways/geocoder/geocode.js';
import { clientsNamed, rememberConsumers } from '../clients/clientQueries.js';
import { assignmentRows, changeAssignment, findAssignment, historyRow } from './assignmentStore.js';

const DEFAULTS = {
  mode: 'on-site',
  urgent: false,
  requiredCredentials: [],
  seat: 1,
  status: 'open',
};
const PLACE_COLUMNS = ['lat', 'lng', 'locationPrecision', 'resolvedPlace', 'state'];
const SAME_POINT_KM = 0.001;

/** The place columns for an address. A pin wins over the geocoder, and stands in where that fails. */
export const locateJob = async (ctx, { address, lat, lng }) => {
  const pinned = lat != null;
  const place = await (pinned
    ? ctx.gateways.geocoder.locate(address, ctx.agency)
    : geocode(ctx, address));
  const named = { resolvedPlace: place?.place ?? null, state: place?.state ?? null };
  // Sending the geocoder's own point back does not make it exact.
  if (pinned && !(place && distanceKm(place, { lat, lng }) < SAME_POINT_KM))
    return { ...named, lat, lng, locationPrecision: 'exact' };
  return { ...named, lat: place.lat, lng: place.lng, locationPrecision: place.precision };
};

// The client comes last, where `renameClientOnJobs` looks for it.
export const searchTextOf = (job, client) =>
  searchKey(
    [job.reference, job.title, job.consumerName, job.clientReference, client.name]
      .filter(Boolean)
      .join(' '),
  );

/** The columns that follow from what was typed. */
export const derivedColumns = (job, client, agency) => ({
  clientId: client.id,
  clientName: client.name,
  consumerKey: job.consumerName ? searchKey(job.consumerName) : null,
  languages: resolveLanguagePair(job.languagePair, agency),
  searchText: searchTextOf(job, client),
});

const takeJobNumbers = async (ctx, count) => {
  const first = ctx.agency.lastJobNumber + 1;
  ctx.agency = { ...ctx.agency, lastJobNumber: first + count - 1 };
  await ctx.db
    .updateTable('agencies')
    .set({ lastJobNumber: ctx.agency.lastJobNumber })
    .where('id', '=', ctx.agency.id)
    .execute();
  return first;
};

/** Saves checked fields that already carry the columns of `locateJob`. Returns the new ids. */
export const createAssignments = async (ctx, inputs) => {
  const clientFor = await clientsNamed(
    ctx,
    inputs.map(({ clientName }) => clientName),
  );
  const firstNumber = await takeJobNumbers(ctx, inputs.length);
  const jobs = inputs.map((input, index) => {
    const job = {
      ...DEFAULTS,
      ...input,
      id: newId(),
      agencyId: ctx.agency.id,
      reference: referenceOf(firstNumber + index),
      createdAt: ctx.now,
    };
    return { ...job, ...derivedColumns(job, clientFor(job.clientName), ctx.agency) };
  });
  await insertAll(ctx.db, 'assignments', jobs);
  await insertAll(
    ctx.db,
    'assignmentHistory',
    jobs.map((job) => historyRow(ctx, job, 'created')),
  );
  await rememberConsumers(ctx, jobs);
  for (const { id } of jobs) ctx.announce('assignment', id);
  return jobs.map(({ id }) => id);
};

/** Books a job with all its dates and seats, and returns the first assignment's id. */
export const bookJob = async (ctx, booking, place) => {
  booking.extraSeats?.forEach(({ languagePair }, index) =>
    resolveLanguagePair(languagePair, ctx.agency, `extraSeats.${index}.languagePair`),
  );
  const [firstId] = await createAssignments(
    ctx,
    expandBooking({ ...booking, ...place }, ctx.agency.timeZone, newId),
  );
  return firstId;
};

export const addSeat = async (ctx, id, seatFields) => {
  const job = await findAssignment(ctx, id);
  if (!isEditable(job)) throw wrongStatus(job, 'given another seat');
  const seats = job.teamId
    ? await assignmentRows(ctx).where('teamId', '=', job.teamId).execute()
    : [job];
  if (seats.filter(({ status }) => status !== 'cancelled').length >= MAX_TEAM_SEATS)
    throw dispatchProblem('team_full');

  const teamId = job.teamId ?? newId();
  const shared = pick(job, [...Object.keys(assignmentFields.shape), ...PLACE_COLUMNS, 'seriesId']);
  const seat = Math.max(...seats.map((other) => other.seat)) + 1;
  const [seatId] = await createAssignments(ctx, [
    { ...shared, seatLabel: null, ...seatFields, teamId, seat },
  ]);
  await changeAssignment(ctx, job, { teamId }, { action: 'seat-added' });
  return seatId;
};
