// A previewed row in words: its title, then its lines. Any value may be missing or unchecked.
import { MODE_LABELS } from '#domain/assignments/kinds.js';
import { labelOf as fieldLabel } from '#domain/spreadsheets/columns.js';
import { requirementsText } from '#domain/spreadsheets/wordings.js';
import { localDate } from '#domain/time/calendar.js';
import { formatInstant, formatSpan } from '#domain/time/format.js';
import { labelOf } from '../../utils/options';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const labelled = (kind, values, fields) =>
  fields.map((field) => values[field] && `${fieldLabel(kind, field)}: ${values[field]}`);

const rateWords = (label, rate, { currency }) =>
  rate &&
  `${label} ${currency} ${Number(rate).toLocaleString('en-US', { minimumFractionDigits: 2 })}`;

// With the year, which is the part of a date that a slip changes unseen.
const whenWords = ({ start, end }, { timeZone }) => {
  const words = end ? formatSpan({ start, end }, timeZone) : formatInstant(start, timeZone);
  return words.replace(',', ` ${localDate(start, timeZone).slice(0, 4)},`);
};

const assignments = ({ values, place }, agency) => [
  values.title,
  values.start && whenWords(values, agency),
  joined(
    values.clientName,
    values.serviceType && labelOf(values.serviceType),
    values.languagePair,
    MODE_LABELS[values.mode],
    values.urgent && 'Urgent',
  ),
  place && !values.address.includes(place)
    ? `${values.address} (placed at ${place})`
    : values.address,
  joined(rateWords('Bill', values.billRate, agency), rateWords('Pay', values.payRate, agency)),
  values.requiredCredentials && `Needs: ${requirementsText(values.requiredCredentials)}`,
  ...labelled('assignments', values, [
    ...['consumerName', 'clientReference', 'requiredCredentialType', 'seatLabel', 'dueOn'],
    ...['joinLink', 'arrivalNotes', 'notes', 'privateNotes'],
  ]),
];

const providers = ({ values }, agency) => [
  values.name,
  joined(values.email, values.phone),
  joined(values.serviceTypes?.map(labelOf).join(', '), values.languages?.join(', ')),
  joined(rateWords('Pay', values.payRate, agency), values.isStaff && 'Staff'),
  ...labelled('providers', values, ['homeAddress', 'travelRadiusKm', 'rating']),
];

export const ROW_WORDS = { assignments, providers };
