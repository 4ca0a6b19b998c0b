// A job's history, a sentence to an entry.
import { formatSpan } from '#domain/time/format.js';
import { joinWords } from '#domain/words.js';
import { labelOf } from './options';

const FIELD_WORDS = { lat: 'pin', lng: 'pin', dueOn: 'due date', mode: 'setting' };
const fieldWords = (name) =>
  FIELD_WORDS[name] ?? name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

const worked = ({ checkInAt, checkOutAt }, timeZone) =>
  formatSpan({ start: checkInAt, end: checkOutAt }, timeZone);

const SENTENCES = {
  offered: ({ names }) => `Offered to ${joinWords(names)}`,
  assigned: ({ names }) => `Assigned to ${names[0]}`,
  'offer-declined': ({ names }) => `${names[0]} declined`,
  'offer-expired': ({ names }) => `The offer to ${names[0]} expired`,
  'offer-withdrawn': ({ names }) => `The offer to ${names[0]} was withdrawn`,
  edited: ({ fields, was }, timeZone) =>
    `Changed ${joinWords([...new Set(fields.map(fieldWords))])}` +
    (was ? `. It was ${formatSpan(was, timeZone)}` : ''),
  cancelled: ({ billable }) => (billable ? 'Cancelled, billable' : 'Cancelled'),
  'checked-out': ({ noShow }) =>
    noShow ? 'Checked out; the consumer did not show' : 'Checked out',
  'correction-requested': (times, timeZone) =>
    `Asked to correct the times to ${worked(times, timeZone)}`,
  'times-set': (times, timeZone) => `Times set to ${worked(times, timeZone)}`,
  'charges-corrected': ({ was, now }) =>
    `Corrected ${joinWords(Object.keys(was).map((name) => `${fieldWords(name)} from ${was[name] ?? 'none'} to ${now[name] ?? 'none'}`))}`,
  'auto-offer-started': () => 'Auto-offer started',
  'auto-offer-stopped': () => 'Auto-offer stopped',
  'auto-offer-ended': () => 'Auto-offer ended',
  'cancellation-waived': () => 'Cancellation charge waived',
  'risk-cleared': () => 'No longer at risk',
  'time-off-clash': () => 'The provider marked this time unavailable',
  'time-off-cleared': () => 'No longer during time off',
};

export const historySentence = ({ action, details }, timeZone) =>
  (SENTENCES[action]?.(details, timeZone) ?? labelOf(action.replaceAll('-', ' '))) +
  (details.reason ? `: ${details.reason}` : '');
