// What a job is worth. A provider's invoice and a client's bill differ only in the rate.
import { amountOf } from '../money/amounts.js';
import { differences, pick } from '../records.js';
import { formatDuration } from '../time/format.js';
import { minutesBetween } from '../time/instants.js';
import { isLateCancellation } from './terms.js';

export const LINE_FIELDS = [
  'assignmentId',
  'kind',
  'description',
  'quantity',
  'unitPrice',
  'amount',
  'job',
];

export const EXTRA_KINDS = ['mileage', 'expense'];
export const isExtra = ({ kind }) => EXTRA_KINDS.includes(kind);

export const LINE_LABELS = {
  service: 'Service',
  minimum: 'Minimum duration',
  cancellation: 'Cancellation',
  mileage: 'Mileage',
  expense: 'Expense',
};

// Quarters are exact in binary, so these hours can be plain numbers.
const roundedHours = (minutes) => Math.max(1, Math.ceil(minutes / 15)) / 4;
export const bookedHours = ({ start, end }) => roundedHours(minutesBetween(start, end));
export const workedHours = ({ checkInAt, checkOutAt }) =>
  roundedHours(minutesBetween(checkInAt, checkOutAt));

export const isChargeable = (job) => job.status === 'completed' || job.cancellationBillable;

const HOURS_FIELDS = ['checkInAt', 'checkOutAt', 'noShow', 'cancellationBillable', 'billingTerms'];

const changesAny = (names) => (before, after) =>
  Object.keys(differences(before, pick(after, names))).length > 0;

export const changesPay = changesAny([...HOURS_FIELDS, 'payRate']);
export const changesBill = changesAny([...HOURS_FIELDS, 'billRate', 'clientId', 'clientReference']);

/** The hours that a completed job, or a billable cancellation, is charged for: `[{kind, hours}]`. */
export const chargesFor = (job) => {
  const minimum = (job.billingTerms?.minimumMinutes ?? 0) / 60;
  if (job.status === 'cancelled')
    return [{ kind: 'cancellation', hours: Math.max(bookedHours(job), minimum) }];
  const hours = workedHours(job);
  const service = { kind: 'service', hours };
  return hours < minimum ? [service, { kind: 'minimum', hours: minimum - hours }] : [service];
};

const DESCRIPTIONS = {
  service: ({ title }) => title,
  minimum: ({ billingTerms }) =>
    `Top-up to the ${formatDuration(billingTerms.minimumMinutes)} minimum`,
  cancellation: (job) =>
    `${isLateCancellation(job, job.cancelledAt) ? 'Late cancellation' : 'Cancellation'}: ${job.title}`,
};

// A line keeps its own copy, so that a document reads the same whatever happens to the job.
const COPIED_FACTS = [
  'reference',
  'clientName',
  'start',
  'end',
  'checkInAt',
  'checkOutAt',
  'noShow',
];

const factsOf = (job) => ({
  ...pick(job, COPIED_FACTS),
  ...(job.status === 'cancelled'
    ? { cancelledAt: job.cancelledAt }
    : { correctionRequest: Boolean(job.correctionRequest) }),
});

const linesAt = (job, unitPrice, facts) =>
  chargesFor(job).map(({ kind, hours }) => ({
    assignmentId: job.id,
    kind,
    description: DESCRIPTIONS[kind](job),
    quantity: String(hours),
    unitPrice,
    amount: amountOf(hours, unitPrice),
    job: facts,
  }));

export const payLines = (job) => linesAt(job, job.payRate, factsOf(job));

export const billLines = (job) =>
  linesAt(job, job.billRate, { ...factsOf(job), clientReference: job.clientReference });

export const extraLine = ({ kind, description, quantity, unitPrice, assignmentId = null }) => ({
  assignmentId,
  kind,
  description,
  quantity,
  unitPrice,
  amount: amountOf(quantity, unitPrice),
  job: null,
});

export const formatQuantity = (line) => (isExtra(line) ? line.quantity : `${line.quantity} h`);

/** Each job's reference by its id, for the extra lines that name one. */
export const referencesOf = (lines) =>
  new Map(
    lines.filter(({ job }) => job).map(({ assignmentId, job }) => [assignmentId, job.reference]),
  );
