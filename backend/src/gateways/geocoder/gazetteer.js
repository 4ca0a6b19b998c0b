// The bundled geocoder: a postcode's centre, or else a town's. It reads from the end of the text,
// because people put the building's name first.
import moment from 'moment-timezone';
import { distanceKm } from '#domain/geo/distance.js';
import { locateAbroad } from './abroad.js';
import { addressParts } from './addressText.js';
import { matchesAtEnd, placeKey, wordsOf } from './placeWords.js';
import { loadUsPostcodes } from './usPostcodes.js';
import { countryNamed, townsIn } from './worldTowns.js';

// Further than this from the town named beside it, a postcode is taken for a typing slip.
const POSTCODE_REACH_KM = 60;
// In postcodes: a town needs no state when it is this large and dwarfs its namesakes.
const CITY_SIZE = 10;
const CITY_DOMINANCE = 3;
const CANADIAN_POSTCODE = /\b[a-z]\d[a-z] ?\d[a-z]\d\b/i;

let usData;
const us = () => (usData ??= loadUsPostcodes());

// Moment searches every country for the zone at each call.
const countriesByZone = new Map();
const countriesOf = (timeZone) => {
  if (!countriesByZone.has(timeZone))
    countriesByZone.set(timeZone, moment.tz.zone(timeZone).countries());
  return countriesByZone.get(timeZone);
};

const located = ({ lat, lng, state, town, region, postcode }) => ({
  lat,
  lng,
  state,
  precision: postcode ? 'postcode' : 'town',
  place: `${town}, ${state ?? region}${postcode ? ` ${postcode}` : ''}`,
});

const splitPostcode = (words) => {
  const plain =
    /^\d{5}$/.test(words.at(-2)) && /^\d{4}$/.test(words.at(-1)) ? words.slice(0, -1) : words;
  // Spreadsheets drop a leading zero.
  if (!/^\d{4,5}$/.test(plain.at(-1))) return { rest: words };
  return { rest: plain.slice(0, -1), postcode: us().postcodes.get(plain.at(-1).padStart(5, '0')) };
};

const townAtEnd = (words, state, townsNamed) =>
  matchesAtEnd(words, (key) => townsNamed(key).find((town) => town.state === state))[0]?.value;

const locateInUs = (words) => {
  const { rest, postcode } = splitPostcode(words);
  for (const { value: state, before } of matchesAtEnd(rest, (key) => us().states.get(key))) {
    const inState = postcode?.state === state ? postcode : null;
    const town = townAtEnd(before, state, us().townsNamed);
    if (inState && (!town || distanceKm(inState, town) <= POSTCODE_REACH_KM)) return inState;
    const named = town ?? townAtEnd(before, state, (key) => townsIn('US', key));
    if (named) return named;
  }
  const agrees =
    postcode && (!rest.length || matchesAtEnd(rest, (key) => key === postcode.townKey).length);
  return agrees ? postcode : null;
};

const locateUsCity = (name) => {
  const [first, second] = us().townsNamed(placeKey(name));
  return first?.size >= Math.max(CITY_SIZE, CITY_DOMINANCE * (second?.size ?? 0)) ? first : null;
};

const locate = (address, timeZone) => {
  const parts = addressParts(address);
  const words = parts.flatMap(wordsOf);
  // Tried first, since "Georgia" and "New Mexico" end in a country's name.
  const inUs = locateInUs(words);
  const homeCountries = countriesOf(timeZone);
  const isHomeUs = homeCountries.includes('US');
  if (inUs && isHomeUs) return inUs;

  const toLastName = words.slice(0, words.findLastIndex((word) => !/\d/.test(word)) + 1);
  const [country] = matchesAtEnd(toLastName, countryNamed);
  if (country?.value === 'US')
    return locateInUs(country.before) ?? locateUsCity(parts.at(-2) ?? '');
  if (!country && isHomeUs && !CANADIAN_POSTCODE.test(address))
    return locateUsCity(parts.at(-1) ?? '');

  const readings = [
    ...(country
      ? [
          locateAbroad(parts, country.value, {
            ignoredAtEnd: toLastName.length - country.before.length,
          }),
        ]
      : []),
    // "New South Wales" ends in a country's name too, and "Singapore" is also the town.
    ...(CANADIAN_POSTCODE.test(address) ? ['CA'] : homeCountries)
      .filter((code) => code !== 'US')
      .map((code) => locateAbroad(parts, code))
      .map(({ sure, likely }) => ({ sure, likely: !country && likely })),
  ];
  // Elsewhere, five digits alone are that country's postcode.
  const namesUsPlace = inUs && toLastName.length > 0;
  return (
    readings.find(({ sure }) => sure)?.sure ??
    (namesUsPlace ? inUs : readings.find(({ likely }) => likely)?.likely)
  );
};

/** `locate` gives `{lat, lng, precision, place, state}` or null. The zone hints at the country. */
export const createGazetteer = () => ({
  locate: async (address, { timeZone }) => {
    const place = locate(address, timeZone);
    return place ? located(place) : null;
  },
});
