// A row as the assignment editor would have sent it, checked by the editor's schema.
import { assignmentSchema } from '../assignments/schemas.js';
import { nameKey } from '../fields.js';
import { readDate, readJobTimes } from './jobTimes.js';
import { joinAddress, readCells } from './rowReading.js';
import {
  isCancelled,
  isCompleted,
  modeInService,
  readCredentialType,
  readMode,
  readRequirements,
  readService,
  readUrgent,
} from './wordings.js';

const asTyped = (cell) => cell;
const rate = (cell, sheet) => sheet.readAmount(cell);
const degrees = (cell) => cell.replace(',', '.');

const READERS = {
  title: asTyped,
  clientName: asTyped,
  consumerName: asTyped,
  clientReference: asTyped,
  serviceType: readService,
  mode: readMode,
  lat: degrees,
  lng: degrees,
  arrivalNotes: asTyped,
  joinLink: asTyped,
  dueOn: readDate,
  urgent: readUrgent,
  seatLabel: asTyped,
  requiredCredentialType: readCredentialType,
  requiredCredentials: readRequirements,
  billRate: rate,
  payRate: rate,
  notes: asTyped,
};

const RATE_WORDS = { billRate: 'bill rate', payRate: 'pay rate' };

// The editor fills in a known client's rates too.
const useClientRates = (input, cells, { clientNamed }, row) => {
  for (const field in RATE_WORDS) {
    const usual = !cells[field] && cells.clientName && clientNamed(cells.clientName)?.[field];
    if (!usual) continue;
    input[field] = usual;
    row.notes.push(`Takes the client's usual ${RATE_WORDS[field]}`);
  }
};

/** Beside what `openSheet` gives, `sheet` has `clientNamed(name)`. */
export const readAssignment = (cells, sheet, row) => {
  const input = Object.assign(
    readCells(READERS, cells, sheet, row),
    readJobTimes(cells, sheet, row),
  );
  input.languagePair = [cells.languagePair, cells.targetLanguage].filter(Boolean).join(' - ');
  input.address = joinAddress([cells.site, cells.address], cells);
  input.mode ??= modeInService(cells.serviceType ?? '');
  // Only a member can hold a job, so the name is kept where the dispatcher will see it.
  const booked = cells.providerName && `Provider in the spreadsheet: ${cells.providerName}`;
  input.privateNotes = [cells.privateNotes, booked].filter(Boolean).join('\n');
  useClientRates(input, cells, sheet, row);

  row.check(assignmentSchema, input);
  row.attempt('languagePair', () => sheet.checkLanguages(input.languagePair));
  if (isCompleted(cells.status ?? '')) row.notes.push('Comes in as open, though marked as done');
  else if (booked)
    row.notes.push(`Comes in as open; ${cells.providerName} is in its private notes`);
  if (isCancelled(cells.status ?? '')) row.leaveOut('Cancelled');
};

const NAMING_FIELDS = [
  'title',
  'clientName',
  'serviceType',
  'languagePair',
  'address',
  'consumerName',
  'clientReference',
  'seatLabel',
];
export const IDENTITY_FIELDS = ['start', 'end', ...NAMING_FIELDS];

/** Two jobs with the same identity are the same booking, whatever their rates and notes. */
export const identityOf = (job) =>
  nameKey(IDENTITY_FIELDS.map((field) => job[field] ?? '').join('\0'));
