// Street-level results from the operator's own Nominatim, with the gazetteer behind it.
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { distanceKm } from '#domain/geo/distance.js';
import { unique } from '#domain/records.js';
import { addressParts } from './addressText.js';

const TIME_LIMIT_MS = 3000;
// After a failure it is left alone for this long, so an import does not wait once per row.
const REST_MS = 30_000;
const REMEMBERED = { max: 5000, ttl: 60 * 60_000 };
// Nominatim's ranks: 26 and up are streets and buildings, 13 and up are towns and their parts.
const STREET_RANK = 26;
const TOWN_RANK = 13;
// Further than this from the address's own town, a result is a namesake.
const TOWN_REACH_KM = 60;

const replySchema = z.array(
  z.object({
    lat: z.coerce.number().min(-90).max(90),
    lon: z.coerce.number().min(-180).max(180),
    place_rank: z.number(),
    display_name: z.string(),
    address: z.record(z.string(), z.string()).default({}),
  }),
);

/** The whole address, then from the house number on: an unknown building name finds nothing. */
const questionsFor = (address) => {
  const parts = addressParts(address);
  const street = parts.findIndex((part) => /^\d+\S* \D|\D \d{1,4}[a-z]?$/i.test(part));
  return unique([parts, parts.slice(Math.max(street, 0))].map((kept) => kept.join(', ')));
};

const placeOf = ({ lat, lon, place_rank: rank, display_name: place, address }) => ({
  lat,
  lng: lon,
  rank,
  place,
  state: address['ISO3166-2-lvl4']?.match(/^US-(\w\w)$/)?.[1] ?? null,
});

export const createNominatim = (baseUrl, gazetteer, logger) => {
  const answers = new LRUCache(REMEMBERED);
  let restingUntil = 0;

  const search = async (question, signal) => {
    if (answers.has(question)) return answers.get(question);
    if (performance.now() < restingUntil) return [];
    const url = new URL(baseUrl);
    url.pathname = `${url.pathname.replace(/\/+$/, '')}/search`;
    const query = { q: question, format: 'jsonv2', addressdetails: 1, limit: 5 };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    try {
      const response = await fetch(url, {
        signal,
        headers: { 'User-Agent': 'interpreter-scheduling' },
      });
      const places = replySchema.parse(await response.json()).map(placeOf);
      answers.set(question, places);
      return places;
    } catch ({ name, cause }) {
      restingUntil = performance.now() + REST_MS;
      // The error's own text can quote the address.
      logger.warn({ name, code: cause?.code }, 'Nominatim did not answer; using the gazetteer');
      return [];
    }
  };

  return {
    locate: async (address, agency) => {
      const town = await gazetteer.locate(address, agency);
      const signal = AbortSignal.timeout(TIME_LIMIT_MS);
      const fits = (result) =>
        town
          ? result.rank >= STREET_RANK && distanceKm(result, town) <= TOWN_REACH_KM
          : result.rank >= TOWN_RANK;
      for (const question of questionsFor(address).filter(Boolean)) {
        const result = (await search(question, signal)).find(fits);
        if (!result) continue;
        const { rank, state, ...place } = result;
        const precision = rank >= STREET_RANK ? 'street' : 'town';
        return { ...place, precision, state: state ?? town?.state ?? null };
      }
      return town;
    },
  };
};
