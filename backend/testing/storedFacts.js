// What the sample agency's dispatcher must still find after any upgrade.
import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { pick } from '#domain/records.js';
import { signIn } from './people.js';

export const STORED_DATABASES = fileURLToPath(new URL('storedDatabases', import.meta.url));

const LISTS = {
  '/assignments': [
    'reference',
    'title',
    'status',
    'providerId',
    'start',
    'end',
    'payRate',
    'checkInAt',
  ],
  '/providers': ['name', 'email', 'languages', 'serviceTypes', 'payRate', 'active'],
  '/credentials': ['providerId', 'type', 'status', 'expiresOn', 'fileUrl'],
  '/invoices': ['number', 'status', 'total'],
  '/client-bills': ['number', 'status', 'total'],
  '/clients': ['name', 'billRate'],
  '/threads': ['providerId', 'lastMessageAt'],
};

export const keyFacts = async (server) => {
  const admin = await signIn(server, 'dispatcher@example.org');
  const facts = {};
  for (const [path, fields] of Object.entries(LISTS)) {
    const { items } = await admin.get(`${path}?limit=200`);
    facts[path] = Object.fromEntries(items.map((item) => [item.id, pick(item, fields)]));
  }
  const [fileUrl] = Object.values(facts['/credentials'])
    .map((each) => each.fileUrl)
    .filter(Boolean)
    .sort();
  return {
    ...facts,
    document: createHash('sha256')
      .update(await admin.get(fileUrl))
      .digest('hex'),
  };
};
