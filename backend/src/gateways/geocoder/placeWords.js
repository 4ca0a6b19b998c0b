import { searchKey } from '#domain/fields.js';

const SHORT_FORMS = {
  saint: 'st',
  sainte: 'ste',
  fort: 'ft',
  mount: 'mt',
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
};
const LONGEST_NAME_IN_WORDS = 5;

export const wordsOf = (text) =>
  searchKey(text)
    .replace(/['’.]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The same for "St. Paul" and "Saint Paul", or "McHenry" and "Mc Henry". */
export const keyOf = (words) =>
  words.map((word) => (Object.hasOwn(SHORT_FORMS, word) ? SHORT_FORMS[word] : word)).join('');

export const placeKey = (name) => keyOf(wordsOf(name));

/** Each run of last words that `lookUp` knows, longest first, with the words left before it. */
export const matchesAtEnd = (words, lookUp) => {
  const matches = [];
  for (let length = Math.min(words.length, LONGEST_NAME_IN_WORDS); length > 0; length -= 1) {
    const value = lookUp(keyOf(words.slice(-length)));
    if (value) matches.push({ value, before: words.slice(0, -length) });
  }
  return matches;
};
