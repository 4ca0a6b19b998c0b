import { createGazetteer } from './gazetteer.js';

const placeOf = async (timeZone, address) =>
  (await createGazetteer().locate(address, { timeZone }))?.place ?? null;

// prettier-ignore
test.each([
  ['Europe/London', "St Thomas' Hospital, Westminster Bridge Rd, London SE1 7EH", 'London, England'],
  ['Europe/London', '51 Little France Cres, Edinburgh EH16 4SA, Scotland', 'Edinburgh, Scotland'],
  ['Europe/London', 'Hills Road, Cambridge, Cambridgeshire CB2 0QQ', 'Cambridge, England'],
  ['Europe/London', 'Edgbaston, Birmingham, West Midlands, B15 2GW, UK', 'Birmingham, England'],
  ['Europe/London', '12 London Road Reading', 'Reading, England'],
  ['Europe/Dublin', "James's Street, Dublin 8, D08 NHY1", 'Dublin, Leinster'],
  ['America/Toronto', '800 Commissioners Rd E, London, ON N6A 5W9, Canada', 'London, Ontario'],
  ['America/Toronto', '1001 Boulevard Decarie, Montreal, QC H4A 3J1', 'Montréal, Quebec'],
  ['America/Toronto', '100 High St, Buffalo, NY 14203', 'Buffalo, NY 14203'],
  ['America/Edmonton', '1403 29 St NW, Calgary, AB T2N 2T9', 'Calgary, Alberta'],
  ['America/New_York', '200 Elizabeth St, Toronto, ON M5G 2C4', 'Toronto, Ontario'],
  ['America/New_York', 'Av. Ponce de León, San Juan, PR 00907', 'San Juan, San Juan'],
  ['Australia/Sydney', '50 Missenden Rd, Camperdown, New South Wales', 'Camperdown, New South Wales'],
  ['Australia/Brisbane', 'Butterfield St, Herston QLD 4006', 'Herston, Queensland'],
  ['Australia/Perth', '197 Wellington St, Perth WA 6000', 'Perth, Western Australia'],
  ['Europe/Berlin', 'Marchioninistraße 15, 81377 München, Deutschland', 'Munich, Bavaria'],
  ['Europe/Madrid', 'Paseo de la Castellana 261, 28046 Madrid, España', 'Madrid, Madrid'],
  ['Europe/Rome', 'Viale del Policlinico 155, 00161 Roma RM', 'Rome, Lazio'],
  ['Europe/Amsterdam', 'Lijnbaan 32, 2512 VA Den Haag', 'The Hague, South Holland'],
  ['Asia/Singapore', 'Outram Rd, Singapore 169608', 'Singapore, Singapore'],
])('an agency in %s finds %s', async (timeZone, address, place) => {
  expect(await placeOf(timeZone, address)).toBe(place);
});

test.each([
  ['Europe/London', '12 High Street', 'a street is not the town of Street'],
  ['Europe/Paris', '12 Rue de Lyon', 'a street is not the city that it is named after'],
  ['Europe/London', 'Cardiff Rd, Newport, England', 'namesakes are not guessed between'],
  ['Europe/Berlin', '10117', 'a German postcode is not a ZIP code'],
  ['America/Toronto', 'Calgary, Ontario', 'a town is not taken from another province'],
])('an agency in %s finds nothing for %s: %s', async (timeZone, address) => {
  expect(await placeOf(timeZone, address)).toBeNull();
});
