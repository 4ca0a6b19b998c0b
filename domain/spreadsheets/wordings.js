// The words that spreadsheets use for what the editor offers as choices.
import { SERVICE_TYPES } from '../assignments/kinds.js';
import { unique } from '../records.js';
import { Unreadable } from './problems.js';

const SERVICES = {
  interpreting: /interpret|\b(terp|vri|opi|cdi)\b/i,
  translation: /translat/i,
  'co-navigation': /\bco\W?nav|\bssp\b|support service provider/i,
  'note-taking': /\bnote\W?tak/i,
  other: /^other$|\bcart\b|caption/i,
};

const REMOTE_MODES = { video: /video|virtual|zoom|\bvri\b/i, phone: /phone|\bopi\b/i };
const MODES = { 'on-site': /^(on\W?site|in\W?person|face\W?to\W?face|f2f)$/i, ...REMOTE_MODES };

const matching = (wordings, cell) =>
  Object.keys(wordings).filter((key) => wordings[key].test(cell));

const choiceOf = (wordings, expected) => (cell) => {
  const found = matching(wordings, cell);
  if (found.length !== 1) throw new Unreadable(cell, `is not one of: ${expected}`);
  return found[0];
};

export const readService = choiceOf(SERVICES, SERVICE_TYPES.join(', '));
export const readMode = choiceOf(MODES, 'on site, video, phone');

export const readServices = (cell) =>
  unique(
    cell
      .split(/[,;/&+|\n]|\band\b/i)
      .map((part) => part.trim())
      .filter(Boolean)
      .map(readService),
  );

/** The setting that a service such as "Video interpreting" or "OPI" names, if any. */
export const modeInService = (cell) => matching(REMOTE_MODES, cell)[0];

const flagOf = (yes, no) => {
  const read = choiceOf(
    {
      yes: new RegExp(`^(yes|y|true|1|x|✓|✔|${yes})$`, 'i'),
      no: new RegExp(`^(no|n|false|0|${no})$`, 'i'),
    },
    'yes, no',
  );
  return (cell) => read(cell) === 'yes';
};

export const readUrgent = flagOf('urgent|rush', 'normal');
export const readStaff = flagOf(
  'staff|employee|w-?2',
  '(independent )?contract\\w*|freelancer?|1099',
);

/** A column of ticks says that some credential is needed, but not which. */
export const readCredentialType = (cell) => {
  if (/^(yes|y|true|x|required)$/i.test(cell))
    throw new Unreadable(cell, 'does not say which credential. Write its name');
  return /^(no|n|false|not required)$/i.test(cell) ? null : cell;
};

export const isCancelled = (cell) => /cancel|^(cxl|void)/i.test(cell);
export const isCompleted = (cell) => /^(complete|done|finished|invoiced|billed|paid)/i.test(cell);
export const isInactive = (cell) =>
  /^(no|n|false|0)$|^(inactive|not active|deactivated|former|left|terminated)/i.test(cell);

/** Stands for an empty cell. */
export const isPlaceholder = (cell) => /^([-–—]+|n\/a|none|null)$/i.test(cell);

/** What a formula that failed leaves in its cell. */
export const isFormulaError = (cell) =>
  /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!|NAME\?|#{2,})$/.test(cell);

// Requirements in one cell: "RID NIC | BEI; Background check" needs either of the first, and the last.
export const requirementsText = (requirements) =>
  requirements.map((types) => types.join(' | ')).join('; ');
export const readRequirements = (cell) =>
  cell
    .split(';')
    .filter((part) => part.trim())
    .map((types) => types.split('|'));
