// A roster row as a profile for a personal invite, checked by the profile's own schema.
import { email, providerEditSchema, providerProfileSchema } from '../accounts/schemas.js';
import { languageName, resolveLanguagePair } from '../languages/languages.js';
import { joinAddress, readCells } from './rowReading.js';
import { isInactive, readServices, readStaff } from './wordings.js';

// The provider gives whatever else is missing when they confirm the profile.
const rosterSchema = providerEditSchema.extend({ name: providerProfileSchema.shape.name, email });

const READERS = {
  // Mail programs copy an address as "mailto:…" or "Name <…>".
  email: (cell) => cell.match(/^[^<>]*<([^<>]*)>$/)?.[1] ?? cell.replace(/^mailto:/i, ''),
  phone: (cell) => cell,
  serviceTypes: readServices,
  languages: (cell, { agency }) =>
    resolveLanguagePair(cell, agency, 'languages').map((code) => languageName(code, agency)),
  payRate: (cell, sheet) => sheet.readAmount(cell),
  travelRadiusKm: (cell) => cell.replace(/ ?km$/i, ''),
  isStaff: readStaff,
  rating: (cell) => cell,
};

const nameOf = ({ name, firstName, lastName }) => {
  if (firstName && lastName) return name || `${firstName} ${lastName}`;
  // Beside one half of a name, a column headed "Name" holds the other half.
  const parts = [firstName, name, lastName].filter(Boolean);
  return parts.every((part) => name?.includes(part)) ? name : parts.join(' ');
};

export const readProvider = (cells, sheet, row) => {
  row.check(rosterSchema, {
    name: nameOf(cells),
    ...readCells(READERS, cells, sheet, row),
    homeAddress: joinAddress([cells.homeAddress], cells),
  });
  if (isInactive(cells.active ?? '')) row.leaveOut('Not active');
};
