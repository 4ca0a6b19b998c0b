// Finds the town in an address outside the United States, where no postcodes are bundled.
import { distanceKm } from '#domain/geo/distance.js';
import { keyOf, matchesAtEnd, wordsOf } from './placeWords.js';
import { isRegionOf, standsFor, townsIn } from './worldTowns.js';

const STREET_WORDS = new Set(
  'street st road rd avenue ave lane ln drive dr way close crescent cres boulevard blvd place square terrace highway hwy hospital centre'.split(
    ' ',
  ),
);
const DUTCH_POSTCODE = /\b\d{4} ?[A-Z]{2}\b/;
const SAME_TOWN_KM = 15;
const AREA_LENGTHS = [1, 2, 3, 4];

const hasDigit = (word) => /\d/.test(word);

/** The words without numbers. A name can begin only where `opens`, so "12 High Street" is not the town of Street. */
const namedWords = (parts, country) =>
  parts
    .flatMap((part) =>
      wordsOf(country === 'NL' ? part.replace(DUTCH_POSTCODE, '0') : part).map(
        (word, index, { [index - 1]: previous }) => ({
          word,
          opens: !previous || hasDigit(previous) || STREET_WORDS.has(previous),
        }),
      ),
    )
    .filter(({ word }) => !hasDigit(word));

/** Namesakes are never guessed between: a wrong town is worse than being asked for the county. */
const theOnly = ([first, ...others]) =>
  others.every((other) => distanceKm(first, other) <= SAME_TOWN_KM) ? first : undefined;

/** `sure` is a town with its region, or alone at the end. `likely` has unknown words after it. */
export const locateAbroad = (parts, country, { ignoredAtEnd = 0 } = {}) => {
  const all = namedWords(parts, country);
  const named = all.slice(0, all.length - ignoredAtEnd);
  const words = named.map(({ word }) => word);

  const townBefore = (areaLength, fits = () => true) =>
    matchesAtEnd(words.slice(0, Math.max(0, words.length - areaLength)), (key) =>
      theOnly(townsIn(country, key).filter(fits)),
    ).find(({ before }) => named[before.length].opens)?.value;
  const firstOver = (find) =>
    AREA_LENGTHS.map((length) => find(length, keyOf(words.slice(-length)))).find(Boolean);

  const withArea = firstOver((length, area) =>
    townBefore(length, ({ region, county }) => standsFor(area, region) || standsFor(area, county)),
  );
  return {
    sure: withArea ?? townBefore(0),
    likely: firstOver(
      (length, area) =>
        (area.length <= 2 || (named.at(-length)?.opens && !isRegionOf(country, area))) &&
        !STREET_WORDS.has(words.at(-1)) &&
        !townsIn(country, area).length &&
        townBefore(length),
    ),
  };
};
