// Assignments, under headings that the import knows.
import { MODE_LABELS } from '#domain/assignments/kinds.js';
import { indexBy } from '#domain/records.js';
import { labelOf } from '#domain/spreadsheets/columns.js';
import { requirementsText } from '#domain/spreadsheets/wordings.js';
import { localInstant } from '#domain/time/calendar.js';
import { filteredAssignments } from '../assignments/assignmentLists.js';
import { allProviders } from '../providers/roster.js';
import { csvReply, localCell, pagesOf } from './csvReply.js';

// Jobs share their times, and a list in order of time needs only the recent ones.
const TIMES_REMEMBERED = 2000;

/** Local time, unless that would come back as another instant, as the second 01:30 of an autumn night would. */
const exactCell = (instant, agency) => {
  const local = localCell(instant, agency);
  return localInstant(...local.split(' '), agency.timeZone) === instant ? local : instant;
};

const timeCells = (agency) => {
  const known = new Map();
  return (instant) => {
    if (known.size > TIMES_REMEMBERED) known.clear();
    if (instant && !known.has(instant)) known.set(instant, exactCell(instant, agency));
    return known.get(instant);
  };
};

// Only a pin that someone placed is more than the address already says.
const pin = (field) => (job) => (job.locationPrecision === 'exact' ? job[field] : null);

export const exportAssignments = async (ctx, filters) => {
  const providers = indexBy(await allProviders(ctx), 'id');
  const time = timeCells(ctx.agency);
  const worked = {
    mode: (job) => MODE_LABELS[job.mode],
    start: (job) => time(job.start),
    end: (job) => time(job.end),
    providerName: (job) => providers.get(job.providerId)?.name,
    requiredCredentials: (job) => requirementsText(job.requiredCredentials),
    lat: pin('lat'),
    lng: pin('lng'),
  };
  const importable = [
    ...['title', 'clientName', 'serviceType', 'languagePair', 'address', 'start', 'end'],
    ...['billRate', 'payRate', 'status', 'providerName', 'mode', 'consumerName', 'clientReference'],
    ...['requiredCredentialType', 'requiredCredentials', 'seatLabel', 'urgent', 'dueOn'],
    ...['joinLink', 'arrivalNotes', 'notes', 'privateNotes', 'lat', 'lng'],
  ];
  const columns = {
    'Job number': 'reference',
    ...Object.fromEntries(
      importable.map((field) => [labelOf('assignments', field), worked[field] ?? field]),
    ),
    'Checked in': (job) => time(job.checkInAt),
    'Checked out': (job) => time(job.checkOutAt),
    Invoiced: 'invoiced',
  };
  const rows = filteredAssignments(ctx, filters)
    .clearSelect()
    .select(importable.filter((field) => field !== 'providerName'))
    .select(['id', 'reference', 'providerId', 'locationPrecision'])
    .select(['checkInAt', 'checkOutAt', 'invoiced']);
  const direction = filters.when === 'past' ? 'desc' : 'asc';
  return csvReply('assignments', columns, pagesOf(rows, ['start', 'id'], direction));
};
