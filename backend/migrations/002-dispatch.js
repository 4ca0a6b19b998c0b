import { createIndex, createTable } from '../src/db/tables.js';

const createClientTables = async (db) => {
  await createTable(db, 'clients', {
    id: 'text',
    agencyId: '>agencies',
    name: 'text',
    nameKey: 'text',
    searchText: "text=''",
    billRate: 'text?',
    payRate: 'text?',
    requiredCredentials: "json='[]'",
  });
  await createIndex(db, 'clients', 'name', ['agencyId', 'nameKey'], { unique: true });

  await createTable(db, 'clientSites', {
    id: 'text',
    clientId: '>clients',
    name: 'text',
    address: 'text',
    lat: 'float',
    lng: 'float',
    locationPrecision: 'text',
    resolvedPlace: 'text?',
    state: 'text?',
    arrivalNotes: 'text?',
  });
  await createIndex(db, 'clientSites', 'client', ['clientId']);

  // Names to pick from. Jobs and lists carry the key themselves.
  await createTable(db, 'consumers', { agencyId: '>agencies', key: 'text', name: 'text' }, [
    'agencyId',
    'key',
  ]);

  // The preferred and do-not-send lists. An entry belongs to a client or to a consumer.
  await createTable(db, 'listEntries', {
    id: 'text',
    agencyId: '>agencies',
    providerId: '>users',
    list: 'text',
    clientId: '>clients?',
    consumerKey: 'text?',
    consumerName: 'text?',
    note: 'text?',
  });
  await createIndex(db, 'listEntries', 'client', ['clientId', 'providerId'], { unique: true });
  await createIndex(db, 'listEntries', 'consumer', ['agencyId', 'consumerKey', 'providerId'], {
    unique: true,
  });
};

const createAssignments = async (db) => {
  await createTable(db, 'assignments', {
    id: 'text',
    agencyId: '>agencies',
    reference: 'text',
    title: 'text',
    searchText: 'text',
    serviceType: 'text',
    languagePair: 'text?',
    languages: "json='[]'",
    clientId: '>clients',
    clientName: 'text',
    clientReference: 'text?',
    consumerName: 'text?',
    consumerKey: 'text?',
    mode: 'text',
    address: 'text',
    lat: 'float',
    lng: 'float',
    locationPrecision: 'text',
    resolvedPlace: 'text?',
    state: 'text?',
    arrivalNotes: 'text?',
    joinLink: 'text?',
    start: 'text',
    end: 'text',
    dueOn: 'text?',
    urgent: 'boolean=false',
    requiredCredentialType: 'text?',
    requiredCredentials: "json='[]'",
    billRate: 'text',
    payRate: 'text',
    notes: 'text?',
    privateNotes: 'text?',
    teamId: 'text?',
    seat: 'integer=1',
    seatLabel: 'text?',
    seriesId: 'text?',
    status: 'text',
    providerId: '>users?',
    acceptedAt: 'text?',
    awaitingAcknowledgement: 'boolean=false',
    atRiskReason: 'text?',
    atRiskProviderReason: 'text?',
    unfilledReason: 'text?',
    autoOffer: 'json?',
    checkInAt: 'text?',
    checkOutAt: 'text?',
    noShow: 'boolean=false',
    correctionRequest: 'json?',
    cancelledAt: 'text?',
    cancelledBy: '>users?',
    cancelReason: 'text?',
    cancellationBillable: 'boolean=false',
    invoiced: 'boolean=false',
    version: 'integer=1',
    editCount: 'integer=0',
    revision: 'integer=0',
    createdAt: 'text',
  });
  const index = (name, columns, where) => createIndex(db, 'assignments', name, columns, { where });
  await index('day', ['agencyId', 'start', 'id', 'end']);
  await index(
    'overnight',
    ['agencyId', 'start', 'id', 'end'],
    'substr("end", 1, 10) > substr("start", 1, 10)',
  );
  await index('status', ['agencyId', 'status', 'start', 'id', 'end']);
  await index('provider', ['providerId', 'start', 'id'], '"providerId" is not null');
  await index('provider_status', ['providerId', 'status', 'start'], '"providerId" is not null');
  await index('client', ['clientId', 'start', 'id']);
  await index('consumer', ['agencyId', 'consumerKey', 'start'], '"consumerKey" is not null');
  await index('team', ['teamId'], '"teamId" is not null');
  await index('series', ['seriesId', 'start'], '"seriesId" is not null');
  await index('auto_offer', ['agencyId'], '"autoOffer" is not null');
  await index('correction', ['agencyId'], '"correctionRequest" is not null');
};

export const up = async (db) => {
  await createClientTables(db);
  await createAssignments(db);

  await createTable(db, 'offers', {
    id: 'text',
    agencyId: '>agencies',
    assignmentId: '>assignments',
    providerId: '>users',
    status: 'text',
    direct: 'boolean=false',
    sentAt: 'text',
    expiresAt: 'text',
    seenAt: 'text?',
    closedAt: 'text?',
    withdrawnReason: 'text?',
    declineReason: 'text?',
  });
  await createIndex(db, 'offers', 'assignment', ['assignmentId']);
  await createIndex(db, 'offers', 'provider', ['providerId', 'id']);
  await createIndex(db, 'offers', 'provider_status', ['providerId', 'status', 'closedAt']);
  await createIndex(db, 'offers', 'status', ['status', 'expiresAt']);
  await createIndex(db, 'offers', 'one_pending', ['providerId', 'assignmentId'], {
    unique: true,
    where: "status = 'pending'",
  });
  await createIndex(db, 'offers', 'one_winner', ['assignmentId'], {
    unique: true,
    where: "status = 'accepted'",
  });

  await createTable(db, 'returnEvents', {
    id: 'text',
    assignmentId: '>assignments',
    providerId: '>users',
    reason: 'text?',
    at: 'text',
  });

  await createTable(db, 'assignmentHistory', {
    id: 'text',
    assignmentId: '>assignments',
    actorId: '>users?',
    action: 'text',
    details: 'json',
    at: 'text',
  });
  await createIndex(db, 'assignmentHistory', 'assignment', ['assignmentId', 'at', 'id']);

  await createTable(db, 'notifications', {
    id: 'text',
    agencyId: '>agencies',
    userId: '>users',
    kind: 'text',
    message: 'text',
    assignmentId: '>assignments?',
    record: 'json?',
    createdAt: 'text',
    seenAt: 'text?',
  });
  await createIndex(db, 'notifications', 'inbox', ['userId', 'id']);
};
