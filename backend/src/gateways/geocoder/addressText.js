// Takes out of an address what says where to go inside a building.

const UNIT_WORD = '(?:suite|ste|room|rm|unit|floor|flr|level|apt|apartment|flat|bldg|building)';
// "Ste. Genevieve" and "Building Road" are places, so a unit needs a digit or a lone letter.
const UNIT_NAME = "(?:[a-z]{0,2}-?\\d[\\w-]*|[a-z](?![\\w'’.]))";
const UNIT = new RegExp(
  `\\b(?:\\d+(?:st|nd|rd|th)|ground|first|second|third) (?:floor|flr?)\\b\\.?` +
    `|(?:\\b${UNIT_WORD}(?![a-z])\\.? ?#? ?|# ?)${UNIT_NAME}`,
  'gi',
);

/** The parts between commas or line breaks, without suite, room and floor. */
export const addressParts = (address) =>
  address
    .split(/[,\r\n]/)
    .map((part) => part.replace(/\s+/g, ' ').replace(UNIT, '').replace(/ +/g, ' ').trim())
    .filter(Boolean);
