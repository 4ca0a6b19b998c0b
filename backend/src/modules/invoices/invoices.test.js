import { draftInvoice, setTimes, submittedInvoice, workedJob } from '../../../testing/billing.js';
import { asUpload, samplePhoto } from '../../../testing/documents.js';
import { at, bookedJob, newAgency, newProviders } from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider, other;
beforeEach(async () => {
  admin = await newAgency(server);
  [provider, other] = await newProviders(admin, 2);
});

const onDay = (day, fields) =>
  workedJob(admin, provider, [`01-0${day} 09:00`, `01-0${day} 10:00`], fields);
const billableIds = async () =>
  (await provider.get('/invoices/billable')).items.map(({ id }) => id);
const refusal = async (reply) => [(await reply).status, (await reply).body.code];
const MILEAGE = { kind: 'mileage', description: 'Round trip', quantity: 12.5, unitPrice: '0.725' };

describe('amounts', () => {
  test('09:00 to 10:20 at 40 is billable at check-out, as 1.5 h and 60.00', async () => {
    const job = await bookedJob(admin, provider);
    server.clock.set(at('01-13 09:00'));
    await provider.post(`/assignments/${job.id}/check-in`);
    expect(await billableIds()).toEqual([]);
    server.clock.set(at('01-13 10:20'));
    await provider.post(`/assignments/${job.id}/check-out`);
    expect(await billableIds()).toEqual([job.id]);
    expect(await draftInvoice(provider, [job])).toMatchObject({
      number: 'INV-2027-0001',
      status: 'draft',
      total: '60.00',
      flaggedCount: 1,
      lines: [
        {
          kind: 'service',
          quantity: '1.5',
          unitPrice: '40.00',
          amount: '60.00',
          flag: { level: 'differs', message: '40 min shorter than booked' },
        },
      ],
    });
  });

  test.each([
    [[['01-05 09:00', '01-05 10:45']], '42.30', ['74.025'], '74.03'],
    [
      [
        ['01-05 09:00', '01-05 09:15'],
        ['01-06 09:00', '01-06 09:01'],
      ],
      '27.50',
      ['6.875', '6.875'],
      '13.75',
    ],
    [[['03-13 22:00', '03-14 06:00']], 40, ['280.00'], '280.00'],
    [[['01-04 22:00', '01-05 06:00']], 40, ['320.00'], '320.00'],
  ])('%j at %s has lines %j and totals %s', async (spans, payRate, amounts, total) => {
    server.clock.set(at(spans[0][0]));
    const fresh = await newAgency(server);
    const [worker] = await newProviders(fresh, 1);
    server.clock.set(at(spans.at(-1)[1]));
    const jobs = [];
    for (const span of spans) jobs.push(await workedJob(fresh, worker, span, { payRate }));
    const invoice = await draftInvoice(worker, jobs);
    expect([invoice.lines.map(({ amount }) => amount), invoice.total]).toEqual([amounts, total]);
  });

  test('extra lines are priced by the server, and cannot pose as service', async () => {
    const job = await onDay(5);
    const invoice = await draftInvoice(provider, [job], { lines: [{ ...MILEAGE, amount: 999 }] });
    expect([invoice.lines[1].amount, invoice.total]).toEqual(['9.0625', '49.06']);
    for (const [wrong, field] of [
      [{ kind: 'service' }, 'kind'],
      [{ quantity: 0 }, 'quantity'],
      [{ unitPrice: -1 }, 'unitPrice'],
      [{ assignmentId: 'unknown' }, 'assignmentId'],
    ]) {
      const { body } = await provider.attempt.patch(`/invoices/${invoice.id}`, {
        lines: [{ ...MILEAGE, ...wrong }],
      });
      expect(Object.keys(body.fields)).toEqual([`lines.0.${field}`]);
    }
  });
});

describe('drafts', () => {
  test('a draft holds its jobs until they are taken off or it is deleted', async () => {
    const [first, second] = [await onDay(5), await onDay(6)];
    const { id, lines } = await draftInvoice(provider, [first, first], { lines: [MILEAGE] });
    expect(await billableIds()).toEqual([second.id]);
    expect(await provider.get(`/assignments/${first.id}`)).toMatchObject({ invoiced: true });
    expect(
      await refusal(provider.attempt.post('/invoices', { assignmentIds: [first.id] })),
    ).toEqual([409, 'already_invoiced']);

    const edited = await provider.patch(`/invoices/${id}`, { assignmentIds: [second.id] });
    expect(edited.lines).toMatchObject([{ assignmentId: second.id }, { id: lines[1].id }]);
    expect(await billableIds()).toEqual([first.id]);

    await provider.delete(`/invoices/${id}`);
    expect(await billableIds()).toEqual([first.id, second.id]);
    expect((await draftInvoice(provider, [first])).number).toBe('INV-2027-0002');
  });

  test('an empty invoice, unfinished work and work of others are refused without using a number', async () => {
    const [done, ahead] = [await onDay(5), await bookedJob(admin, provider)];
    const create = (person, assignmentIds) =>
      refusal(person.attempt.post('/invoices', { assignmentIds }));
    expect(await create(provider, [])).toEqual([400, 'invalid_input']);
    expect(await create(provider, [done.id, ahead.id])).toEqual([409, 'job_not_billable']);
    expect(await create(other, [done.id])).toEqual([404, 'not_found']);
    expect(await create(admin, [done.id])).toEqual([403, 'wrong_role']);
    expect((await draftInvoice(provider, [done])).number).toBe('INV-2027-0001');
  });

  test("numbers restart with the agency's year", async () => {
    server.clock.set('2027-12-31T12:00:00Z');
    const [late] = await newProviders(await newAgency(server), 1);
    await server.runtime.db
      .insertInto('documentCounters')
      .values({ ownerId: late.id, year: '2027', last: 41 })
      .execute();
    const numberAt = async (instant) => {
      server.clock.set(instant);
      return (await draftInvoice(late, [], { lines: [MILEAGE] })).number;
    };
    expect(await numberAt('2027-12-31T21:00:00-05:00')).toBe('INV-2027-0042');
    expect(await numberAt('2028-01-01T09:00:00-05:00')).toBe('INV-2028-0001');
  });

  test('a correction reprices a draft, and is refused once it is submitted', async () => {
    const job = await onDay(5);
    const { id } = await draftInvoice(provider, [job], { lines: [MILEAGE] });
    await setTimes(admin, job, ['01-05 09:00', '01-05 11:00']);
    expect((await provider.post(`/invoices/${id}/submit`)).total).toBe('89.06');

    const correct = () => setTimes(admin, job, ['01-05 09:00', '01-05 09:30']);
    await expect(correct()).rejects.toThrow(/409.*job_on_invoice.*Reject the invoice first/);
    await admin.post(`/invoices/${id}/approve`);
    await expect(correct()).rejects.toThrow(/job_on_invoice/);
    await admin.post(`/invoices/${id}/mark-paid`);
    await expect(correct()).rejects.toThrow(/job_on_invoice/);
    expect((await admin.get(`/assignments/${job.id}`)).checkOutAt).toBe(at('01-05 11:00'));
  });

  test("an admin raises a provider's invoice only once they are deactivated", async () => {
    const job = await onDay(5);
    const body = { providerId: provider.id, assignmentIds: [job.id] };
    expect(await refusal(admin.attempt.post('/invoices', body))).toEqual([
      403,
      'provider_still_active',
    ]);
    await admin.post(`/providers/${provider.id}/deactivate`);
    expect((await admin.get(`/invoices/billable?providerId=${provider.id}`)).items).toHaveLength(1);
    const { id } = await admin.post('/invoices', body);
    expect(await admin.post(`/invoices/${id}/submit`)).toMatchObject({
      status: 'submitted',
      providerId: provider.id,
      createdBy: admin.id,
      issuer: { name: provider.name },
    });
  });
});

test('a receipt is private, follows its line into a copy, and goes when no line has it', async () => {
  const draft = await draftInvoice(provider, [await onDay(5)], { lines: [MILEAGE] });
  const attach = async ({ id, lines }, index) =>
    provider.put(`/invoices/${id}/lines/${lines[index].id}/receipt`, asUpload(await samplePhoto()));
  const statusFor = async (person, { url }) => (await person.attempt.get(url)).status;
  await expect(attach(draft, 0)).rejects.toThrow(/receipt_needs_extra_line/);
  const { receipt } = (await attach(draft, 1)).lines[1];
  expect([await statusFor(admin, receipt), await statusFor(other, receipt)]).toEqual([200, 404]);

  const line = { ...MILEAGE, id: draft.lines[1].id };
  const edited = await provider.patch(`/invoices/${draft.id}`, { lines: [line, line] });
  expect(edited.lines.map((each) => each.receipt)).toEqual([null, receipt, null]);
  await provider.post(`/invoices/${draft.id}/submit`);
  await expect(attach(draft, 1)).rejects.toThrow(/wrong_invoice_status/);

  await admin.post(`/invoices/${draft.id}/reject`, { reason: 'Claimed twice' });
  const copy = await provider.post(`/invoices/${draft.id}/copy`);
  expect(copy.lines[1].receipt).toEqual(receipt);
  const replacement = (await attach(copy, 1)).lines[1].receipt;
  await provider.delete(`/invoices/${copy.id}`);
  expect([await statusFor(admin, receipt), await statusFor(admin, replacement)]).toEqual([
    200, 404,
  ]);
});

describe('review', () => {
  test('each step needs the one before it, and an admin', async () => {
    const { id } = await draftInvoice(provider, [await onDay(5)]);
    const act = async (person, action) =>
      (await person.attempt.post(`/invoices/${id}/${action}`, { reason: 'Wrong day' })).status;
    expect([await act(admin, 'approve'), await act(admin, 'submit')]).toEqual([409, 403]);
    expect([await act(provider, 'submit'), await act(provider, 'approve')]).toEqual([200, 403]);
    expect((await provider.attempt.patch(`/invoices/${id}`, { note: 'x' })).status).toBe(409);
    expect((await provider.attempt.delete(`/invoices/${id}`)).status).toBe(409);
    expect([await act(admin, 'mark-paid'), await act(admin, 'approve')]).toEqual([409, 200]);
    expect([await act(admin, 'reject'), await act(provider, 'mark-paid')]).toEqual([409, 403]);
    expect([await act(admin, 'mark-paid'), await act(admin, 'mark-paid')]).toEqual([200, 409]);
    expect(await billableIds()).toEqual([]);
  });

  test('rejecting frees the jobs, keeps the record, and allows one copy', async () => {
    const [first, second] = [await onDay(5), await onDay(6)];
    const { id } = await submittedInvoice(provider, [first, second], { lines: [MILEAGE] });
    expect((await admin.attempt.post(`/invoices/${id}/reject`, { reason: ' ' })).status).toBe(400);
    await admin.post(`/invoices/${id}/reject`, { reason: 'Wrong times' });
    expect(await billableIds()).toEqual([first.id, second.id]);

    await setTimes(admin, first, ['01-05 09:00', '01-05 09:30']);
    await draftInvoice(provider, [second]);
    const copy = await provider.post(`/invoices/${id}/copy`);
    expect(copy).toMatchObject({ number: 'INV-2027-0003', status: 'draft', total: '29.06' });
    expect(await provider.get(`/invoices/${id}`)).toMatchObject({
      total: '89.06',
      rejectReason: 'Wrong times',
      copiedTo: { id: copy.id },
    });
    expect(await refusal(provider.attempt.post(`/invoices/${id}/copy`))).toEqual([
      409,
      'already_copied',
    ]);
  });

  test('several at once: those that allow it are done, the rest are named', async () => {
    const waiting = await submittedInvoice(provider, [await onDay(5)]);
    const draft = await draftInvoice(provider, [await onDay(6)]);
    const ids = [waiting.id, draft.id, 'unknown'];
    expect(await admin.post('/invoices/review', { ids, action: 'approve' })).toMatchObject({
      done: [waiting.id],
      skipped: [
        { id: draft.id, message: 'INV-2027-0002 is a draft, so it cannot be approved.' },
        { code: 'not_found' },
      ],
    });
    expect(await admin.get('/invoices/counts')).toEqual({ approved: 1, draft: 1 });
    expect(await admin.get('/invoices/counts?atMost=1')).toEqual({ approved: 1, draft: 1 });
    const { body } = await admin.attempt.post('/invoices/review', { ids, action: 'reject' });
    expect(body.fields).toEqual({ reason: 'Reason is required' });
  });

  test('both sides hear of a change, and nobody else sees the invoice or a bill rate', async () => {
    const sockets = await Promise.all([admin, provider, other].map(connectAs));
    const job = await onDay(5, { billRate: '77.77' });
    const billable = await provider.get('/invoices/billable');
    const invoice = await submittedInvoice(provider, [job]);
    await admin.post(`/invoices/${invoice.id}/reject`, { reason: 'Private reason' });
    const heard = (socket) => socket.heard('record:changed').filter(({ id }) => id === invoice.id);
    await eventually(() =>
      expect(sockets.map((socket) => heard(socket).length)).toEqual([3, 3, 0]),
    );
    sockets.forEach((socket) => socket.close());

    expect(server.pushesTo(admin).at(-1).message).toBe('Invoice submitted: INV-2027-0001');
    expect(server.pushesTo(provider).at(-1).message).toBe('Invoice rejected: INV-2027-0001');
    const money = await provider.get(`/assignments/${job.id}/billing`);
    expect(JSON.stringify([billable, invoice, money])).not.toContain('77.77');
    for (const outsider of [other, await newAgency(server)]) {
      for (const path of [
        `/invoices/${invoice.id}`,
        `/assignments/${job.id}/billing`,
        `/invoices/billable?providerId=${provider.id}`,
      ])
        expect((await outsider.attempt.get(path)).status).toBe(404);
      expect((await outsider.get(`/invoices?providerId=${provider.id}`)).items).toEqual([]);
    }
  });
});
