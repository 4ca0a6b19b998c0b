// Books a job at each address of a CSV (address, lat, lng), written five ways, and measures the pins.
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { STATE_NAMES } from '#domain/credentials/states.js';
import { distanceKm } from '#domain/geo/distance.js';
import { jobFields, newAgency } from '../backend/testing/people.js';
import { startTestServer } from '../backend/testing/testServer.js';

const MOST_UNPLACED = 2;
const MOST_MEDIAN_KM = 2;

const FORMS = {
  'as listed': (address) => address,
  'lower case, no commas': (address) => address.toLowerCase().replaceAll(',', ''),
  'building name in front': (address, row) =>
    `${['Washington Memorial Hospital', 'St. Mary Pavilion 2'][row % 2]}, ${address}`,
  'suite or floor inside': (address, row) =>
    address.replace(',', [', Suite 1200,', ' 3rd Floor,', ' #410,'][row % 3]),
  'state spelled out': (address) =>
    address.replace(/\b[A-Z]{2}(?= \d{5})/, (code) => STATE_NAMES[code] ?? code),
};

const errorsInKm = async (admin, rows, write) => {
  const errors = [];
  for (const [index, { address, lat, lng }] of rows.entries()) {
    const fields = jobFields({ address: write(address, index) });
    const { status, body } = await admin.attempt.post('/assignments', fields);
    if (status === 201) errors.push(distanceKm(body, { lat: Number(lat), lng: Number(lng) }));
    else console.log(`  ${body.message}: ${fields.address}`);
  }
  return errors.sort((a, b) => a - b);
};

const [file] = process.argv.slice(2);
if (!file) throw new Error('Usage: node scripts/checkAddresses.js FILE.csv');
const { data: rows } = Papa.parse(await readFile(file, 'utf8'), {
  header: true,
  skipEmptyLines: true,
});
const server = await startTestServer();
try {
  for (const [form, write] of Object.entries(FORMS)) {
    const errors = await errorsInKm(await newAgency(server), rows, write);
    const median = errors[Math.floor(errors.length / 2)];
    const passed = rows.length - errors.length <= MOST_UNPLACED && median <= MOST_MEDIAN_KM;
    console.log(
      `${passed ? 'ok' : 'FAILED'} ${form}: ${errors.length} of ${rows.length} placed, ` +
        `median ${median?.toFixed(2)} km, worst ${errors.at(-1)?.toFixed(1)} km`,
    );
    if (!passed) process.exitCode = 1;
  }
} finally {
  await server.stop();
}
