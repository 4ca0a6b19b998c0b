import { createIndex, createTable } from '../src/db/tables.js';

export const up = async (db) => {
  await createTable(db, 'people', {
    id: 'text',
    email: 'text',
    lastUserId: 'text?',
    createdAt: 'text',
  });
  await createIndex(db, 'people', 'email', ['email'], { unique: true });

  await createTable(db, 'agencies', {
    id: 'text',
    name: 'text',
    timeZone: 'text',
    currency: 'text',
    createdAt: 'text',
    workingLanguage: "text='en'",
    customLanguages: "json='[]'",
    requiredCredentials: "json='[]'",
    preferStaff: 'boolean=false',
    teamAfterMinutes: 'integer?=120',
    lastJobNumber: 'integer=1000',
    rosterRevision: 'integer=0',
  });

  await createTable(db, 'users', {
    id: 'text',
    authId: '>people',
    agencyId: '>agencies',
    email: 'text',
    name: 'text',
    phone: 'text?',
    role: 'text',
    active: 'boolean=true',
    profileComplete: 'boolean=false',
    pushToken: 'text?',
    rosterRevision: 'integer=0',
    createdAt: 'text',
  });
  await createIndex(db, 'users', 'membership', ['authId', 'agencyId'], { unique: true });
  await createIndex(db, 'users', 'roster', ['agencyId', 'role', 'rosterRevision']);

  await createTable(
    db,
    'providerProfiles',
    {
      userId: '>users',
      serviceTypes: "json='[]'",
      languages: "json='[]'",
      payRate: 'text?',
      rating: 'integer?',
      isStaff: 'boolean=false',
      homeAddress: 'text?',
      home: 'json?',
      travelRadiusKm: 'integer?',
      sharesBusyTimes: 'boolean=false',
    },
    ['userId'],
  );

  await createTable(
    db,
    'invites',
    {
      code: 'text',
      agencyId: '>agencies',
      role: 'text',
      createdBy: '>users',
      createdAt: 'text',
      expiresAt: 'text',
      usedBy: '>users?',
      revokedAt: 'text?',
    },
    ['code'],
  );
  await createIndex(db, 'invites', 'agency', ['agencyId', 'expiresAt']);

  await createTable(
    db,
    'signInCodes',
    { email: 'text', codeHash: 'text', expiresAt: 'text', tries: 'integer' },
    ['email'],
  );
  await createTable(db, 'attemptCounts', { key: 'text', count: 'integer', expiresAt: 'text' }, [
    'key',
  ]);
  await createTable(
    db,
    'sessions',
    { tokenHash: 'text', authId: '>people', userId: '>users?', expiresAt: 'text' },
    ['tokenHash'],
  );
  await createTable(
    db,
    'idempotentReplies',
    {
      authId: '>people',
      key: 'text',
      fingerprint: 'text',
      reply: 'text',
      expiresAt: 'text',
    },
    ['authId', 'key'],
  );
  await createIndex(db, 'idempotentReplies', 'expiry', ['expiresAt']);
};
