// The bundled geocoder: a postcode's centre, or else a town's. It reads from the end of the text,
// because people put the building's name first.
import moment from 'moment-timezone';
import { distanceKm } from '#domain/geo/distance.js';
import { keyOf, matchesAtEnd, placeKey, wordsOf } from './placeWords.js';
import { loadUsPostcodes } from './usPostcodes.js';
import { COUNTRY_BY_KEY, namesRegion, townsIn } from './worldTowns.js';

// Further than this from the town named beside it, a postcode is taken for a typing slip.
const POSTCODE_REACH_KM = 60;
// In postcodes: a town needs no state when it is this large and dwarfs its namesakes.
const CITY_SIZE = 10;
const CITY_DOMINANCE = 3;
const TRAILING_UNIT = /[\s,]+(#|(suite|ste|room|rm|unit|floor|apt)\b\.?)\s*#?\w*\d\w*\s*$/i;

let usData;
const us = () => (usData ??= loadUsPostcodes());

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

/** A town followed by its region, or a town whose name the country has once. */
const locateAbroad = (words, country) => {
  const named = words.filter((word) => !/\d/.test(word));
  const withRegion = [1, 2, 3].flatMap((length) =>
    matchesAtEnd(named.slice(0, -length), (key) =>
      townsIn(country, key).find((town) => namesRegion(keyOf(named.slice(-length)), town)),
    ),
  );
  const alone = matchesAtEnd(
    named,
    (key) => townsIn(country, key).length === 1 && townsIn(country, key)[0],
  );
  return (withRegion[0] ?? alone[0])?.value;
};

const locate = (address, timeZone) => {
  const words = wordsOf(address.replace(TRAILING_UNIT, ''));
  // Tried first, since "Georgia" and "New Mexico" end in a country's name.
  const inUs = locateInUs(words);
  const homeCountries = moment.tz.zone(timeZone).countries();
  if (inUs && homeCountries.includes('US')) return inUs;

  const [country] = matchesAtEnd(words, (key) => COUNTRY_BY_KEY.get(key));
  if (country)
    return (
      (country.value === 'US'
        ? locateInUs(country.before)
        : locateAbroad(country.before, country.value)) ?? inUs
    );
  if (homeCountries.includes('US')) return locateUsCity(address.split(',').at(-1));
  return (
    homeCountries
      .slice(0, 3)
      .map((code) => locateAbroad(words, code))
      .find(Boolean) ?? inUs
  );
};

/** `locate` gives `{lat, lng, precision, place, state}` or null. The zone hints at the country. */
export const createGazetteer = () => ({
  locate: async (address, { timeZone }) => {
    const place = locate(address, timeZone);
    return place ? located(place) : null;
  },
});
