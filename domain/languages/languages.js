// Resolves what people type for a language, against the catalogue and an agency's own additions.
import { searchKey } from '../fields.js';
import { fieldProblem } from '../problems.js';
import { unique } from '../records.js';
import { LANGUAGE_CATALOGUE } from './catalogue.js';

const LINKING_WORDS = new Set(['to', 'and', 'from', 'into']);
const LONGEST_NAME_IN_WORDS = 6;

const wordsOf = (typed) =>
  searchKey(typed)
    .replace(/['’]/g, '')
    .split(/[\s\-–—/\\,;:&+<>↔→()|.]+/)
    .filter(Boolean);

const keyOf = (name) => wordsOf(name).join(' ');

const CATALOGUE_BY_KEY = new Map(
  LANGUAGE_CATALOGUE.flatMap((language) =>
    [language.code, language.name, ...language.aliases].map((name) => [keyOf(name), language]),
  ),
);

const addedLanguages = (agency) =>
  agency.customLanguages.map((name) => ({
    code: `x-${wordsOf(name).join('-')}`,
    name,
    aliases: [],
  }));

export const languagesOf = (agency) => [...addedLanguages(agency), ...LANGUAGE_CATALOGUE];

export const findLanguage = (typed, agency) => {
  const key = keyOf(typed);
  return (
    CATALOGUE_BY_KEY.get(key) ??
    addedLanguages(agency).find(({ code, name }) => key === keyOf(name) || key === keyOf(code))
  );
};

/** An agency's own languages must be ones that a language pair can name, and nothing else can. */
export const checkAddedLanguages = (names) => {
  const refuse = (message) => fieldProblem({ customLanguages: message });
  names.forEach((name, index) => {
    const known = findLanguage(name, { customLanguages: names.slice(0, index) });
    if (known) throw refuse(`"${name}" is already known, as ${known.name}`);
    const words = wordsOf(name);
    if (!words.length || words.length > LONGEST_NAME_IN_WORDS || LINKING_WORDS.has(words[0]))
      throw refuse(`"${name}" cannot be the name of a language`);
  });
};

export const languageName = (code, agency) => findLanguage(code, agency)?.name ?? code;

const unknownLanguage = (field, typed) =>
  fieldProblem({
    [field]: /^(chinese|zh)$/i.test(typed)
      ? 'Say which Chinese language: Mandarin or Cantonese, for example'
      : `"${typed}" is not a language we know. Check the spelling, or add it in the agency's settings`,
  });

/** The codes for a list of names, aliases or codes. `field` takes the blame for an unknown one. */
export const resolveLanguages = (names, agency, field = 'languages') =>
  unique(
    names.map((name) => {
      const language = findLanguage(name, agency);
      if (!language) throw unknownLanguage(field, name);
      return language.code;
    }),
  );

const longestNameAtStart = (words, agency) => {
  for (let length = Math.min(words.length, LONGEST_NAME_IN_WORDS); length > 0; length -= 1) {
    const language = findLanguage(words.slice(0, length).join(' '), agency);
    if (language) return { language, length };
  }
  return null;
};

/** The codes named in text such as "English-Spanish" or "ASL / English". */
export const resolveLanguagePair = (pair, agency, field = 'languagePair') => {
  const words = wordsOf(pair ?? '');
  const codes = [];
  while (words.length) {
    if (LINKING_WORDS.has(words[0]) && words.length > 1) {
      words.shift();
      continue;
    }
    const match = longestNameAtStart(words, agency);
    if (!match) throw unknownLanguage(field, words[0]);
    codes.push(match.language.code);
    words.splice(0, match.length);
  }
  return unique(codes);
};
