import pino from 'pino';
import { newAgency, newJob } from '../../../testing/people.js';
import { startStandIn } from '../../../testing/standIn.js';
import { startTestServer } from '../../../testing/testServer.js';
import { addressParts } from './addressText.js';
import { createGazetteer } from './gazetteer.js';
import { createNominatim } from './nominatim.js';

const STREET = '601 N Caroline St, Baltimore, MD 21287';
const AGENCY = { timeZone: 'America/New_York' };

// The fields of a `format=jsonv2&addressdetails=1` result that the geocoder reads.
const result = (fields) => ({
  lat: '39.2971',
  lon: '-76.5953',
  place_rank: 30,
  display_name: '601, North Caroline Street, 21287, United States',
  address: { country_code: 'us' },
  ...fields,
});

let standIn;
afterEach(async () => {
  await standIn?.stop();
  standIn = null;
});

const geocoderWith = async (answer) => {
  standIn = await startStandIn(answer);
  return createNominatim(`${standIn.url}/osm/`, createGazetteer(), pino({ level: 'silent' }));
};
const replying = (results) => (_request, response) => response.end(JSON.stringify(results));
const questions = () => standIn.requests.map(({ url }) => url.searchParams.get('q'));

test('a job gets the street-level point, asked for without its suite or building name', async () => {
  standIn = await startStandIn(({ url }, response) =>
    response.end(JSON.stringify(url.searchParams.get('q') === STREET ? [result()] : [])),
  );
  const server = await startTestServer({ environment: { NOMINATIM_URL: standIn.url } });
  try {
    const job = await newJob(await newAgency(server), {
      address: 'Sample Clinic, 601 N Caroline St Suite 4100, 4th Floor, Baltimore, MD 21287',
    });
    expect(job).toMatchObject({ lat: 39.2971, locationPrecision: 'street', state: 'MD' });
    expect(questions()).toEqual([`Sample Clinic, ${STREET}`, STREET]);
  } finally {
    await server.stop();
  }
});

test('an address is asked for once, under the path of the setting', async () => {
  const geocoder = await geocoderWith(replying([result()]));
  await geocoder.locate(STREET, AGENCY);
  await geocoder.locate(`${STREET} Room 12`, AGENCY);
  expect(standIn.requests.map(({ url }) => url.pathname)).toEqual(['/osm/search']);
});

test('a place that the gazetteer lacks still gives its state', async () => {
  const address = { 'ISO3166-2-lvl4': 'US-MD' };
  const geocoder = await geocoderWith(replying([result({ address })]));
  expect(await geocoder.locate('Outpatient Center', AGENCY)).toMatchObject({ state: 'MD' });
});

test.each([
  ['finds nothing', replying([])],
  ['finds only the town', replying([result({ place_rank: 16 })])],
  ['finds a namesake far away', replying([result({ lat: '47.6' })])],
  ['answers with a page', (_request, response) => response.writeHead(502).end('<html>')],
  ['answers with an error', replying({ error: { code: 400 } })],
])('the gazetteer answers when Nominatim %s', async (_case, answer) => {
  const geocoder = await geocoderWith(answer);
  expect(await geocoder.locate(STREET, AGENCY)).toMatchObject({ precision: 'postcode' });
});

test('a silent Nominatim is given up on, and not waited for again at once', async () => {
  const geocoder = await geocoderWith(() => {});
  for (const address of [STREET, '900 Caton Avenue, Baltimore, MD 21229'])
    expect(await geocoder.locate(address, AGENCY)).toMatchObject({ precision: 'postcode' });
  expect(questions()).toEqual([STREET]);
});

test.each([
  ['10 Main St #200, Towson', '10 Main St, Towson'],
  ['10 Main St, Ste. B, Rm 3-114\nTowson', '10 Main St, Towson'],
  ['Bldg 10, 9000 Rockville Pike', '9000 Rockville Pike'],
  ['800 Ste. Genevieve Dr, Ste. Genevieve, MO', '800 Ste. Genevieve Dr, Ste. Genevieve, MO'],
  ['1 Unity Rd, Flat Rock, FL 33101', '1 Unity Rd, Flat Rock, FL 33101'],
  ['5 Stem Ln, Stem, NC', '5 Stem Ln, Stem, NC'],
])('%j is searched for as %j', (typed, asked) => {
  expect(addressParts(typed).join(', ')).toBe(asked);
});
