import { addColumns, createIndex, createTable } from '../src/db/tables.js';

// What a document keeps for itself, whatever later happens to the agency's settings or its people.
const DOCUMENT = {
  id: 'text',
  agencyId: '>agencies',
  number: 'text',
  status: 'text',
  total: 'text',
  currency: 'text',
  timeZone: 'text',
  issuer: 'json',
  recipient: 'json',
  note: 'text?',
  jobCount: 'integer',
  createdBy: '>users',
  createdAt: 'text',
};

const LINE = {
  position: 'integer',
  assignmentId: '>assignments?',
  kind: 'text',
  description: 'text',
  quantity: 'text',
  unitPrice: 'text',
  amount: 'text',
  job: 'json?',
};

const createInvoices = async (db) => {
  await createTable(db, 'invoices', {
    ...DOCUMENT,
    providerId: '>users',
    flaggedCount: 'integer',
    copiedFromId: '>invoices?',
    submittedAt: 'text?',
    reviewedAt: 'text?',
    reviewedBy: '>users?',
    rejectReason: 'text?',
    paidAt: 'text?',
  });
  await createIndex(db, 'invoices', 'number', ['providerId', 'number'], { unique: true });
  await createIndex(db, 'invoices', 'provider', ['providerId', 'id']);
  await createIndex(db, 'invoices', 'agency', ['agencyId', 'id']);
  await createIndex(db, 'invoices', 'status', ['agencyId', 'status', 'id']);
  await createIndex(db, 'invoices', 'one_copy', ['copiedFromId'], {
    unique: true,
    where: '"copiedFromId" is not null',
  });

  await createTable(db, 'invoiceLines', {
    id: 'text',
    invoiceId: '>invoices',
    ...LINE,
    receiptId: '>files?',
  });
  await createIndex(db, 'invoiceLines', 'invoice', ['invoiceId', 'position']);
  await createIndex(db, 'invoiceLines', 'receipt', ['receiptId'], {
    where: '"receiptId" is not null',
  });
};

const createBills = async (db) => {
  await createTable(db, 'clientBills', {
    ...DOCUMENT,
    clientId: '>clients',
    clientName: 'text',
    periodStart: 'text',
    periodEnd: 'text',
    reference: 'text?',
    voidedAt: 'text?',
    voidReason: 'text?',
  });
  await createIndex(db, 'clientBills', 'number', ['agencyId', 'number'], { unique: true });
  await createIndex(db, 'clientBills', 'agency', ['agencyId', 'id']);
  await createTable(db, 'clientBillLines', { clientBillId: '>clientBills', ...LINE }, [
    'clientBillId',
    'position',
  ]);
};

export const up = async (db) => {
  await createInvoices(db);
  await createBills(db);
  // The owner of a counter is a provider or an agency; of terms, an agency or a client.
  await createTable(db, 'documentCounters', { ownerId: 'text', year: 'text', last: 'integer' }, [
    'ownerId',
    'year',
  ]);
  await createTable(
    db,
    'billingTerms',
    {
      ownerId: 'text',
      agencyId: '>agencies',
      minimumMinutes: 'integer?',
      cancellationHours: 'integer?',
      address: 'text?',
      paymentNote: 'text?',
    },
    ['ownerId'],
  );

  // One column each, so a job cannot be on two live invoices or two live bills.
  await addColumns(db, 'assignments', {
    billingTerms: 'json?',
    invoiceId: '>invoices?',
    clientBillId: '>clientBills?',
  });
  const index = (name, columns, where) => createIndex(db, 'assignments', name, columns, { where });
  const chargeable = `(status = 'completed' or "cancellationBillable")`;
  await index('invoice', ['invoiceId'], '"invoiceId" is not null');
  await index('bill', ['clientBillId'], '"clientBillId" is not null');
  await index('uninvoiced', ['providerId', 'start', 'id'], `not invoiced and ${chargeable}`);
  await index(
    'unbilled',
    ['agencyId', 'clientId', 'start', 'id'],
    `"clientBillId" is null and ${chargeable}`,
  );
};
