import { draftInvoice, submittedInvoice, workedJob } from '../backend/testing/billing.js';
import { samplePhoto } from '../backend/testing/documents.js';
import { at, bookedJob, newAgency, newProvider } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const onDay = (day, fields) =>
  workedJob(admin, provider, [`01-0${day} 09:00`, `01-0${day} 10:00`], fields);

test('Acceptance 7: a job from 09:00 to 10:20 at 40 is invoiced as 1.5 h and 60.00', async () => {
  const job = await bookedJob(admin, provider);
  const phone = await open(provider, { path: 'invoices' });
  await phone.sees('No finished jobs are waiting to be invoiced.');
  for (const [time, action] of [
    ['09:00', 'check-in'],
    ['10:20', 'check-out'],
  ]) {
    server.clock.set(at(`01-13 ${time}`));
    await provider.post(`/assignments/${job.id}/${action}`);
  }
  await phone.sees('1 job ready to invoice');
  await phone.press('New invoice');
  await phone.tick(`Include ${job.reference}`);
  await phone.press('Save draft');
  for (const words of ['INV-2027-0001', 'Draft', '1.5 h', '60.00']) await phone.sees(words);
  expect((await provider.get('/invoices')).items).toMatchObject([{ total: '60.00' }]);
});

test('Acceptance 8: a job on a submitted invoice is not offered again', async () => {
  const [invoiced, free] = [await onDay(5), await onDay(6)];
  await submittedInvoice(provider, [invoiced]);
  const phone = await open(provider, { path: 'invoices' });
  await phone.press('New invoice');
  await phone.sees(`Include ${free.reference}`);
  expect(await phone.text(`Include ${invoiced.reference}`).count()).toBe(0);
});

test('an invoice is submitted, rejected, copied, approved and paid, live on both sides', async () => {
  await onDay(5, { worked: ['01-05 09:00', '01-05 10:20'] });
  const desk = await open(admin, { viewport: DESKTOP });
  await desk.byRole('button', 'Submitted invoices: 0').waitFor();
  const phone = await open(provider, { path: 'invoices' });
  await phone.press('Invoice all');
  await phone.press('Add mileage');
  await phone.fill('Distance', '12,5');
  await phone.fill('Rate (USD)', '0.725');
  await phone.press('Done');
  await phone.sees('USD 69.06');
  await phone.press('Submit');

  await desk.press('Submitted invoices: 1');
  await desk.press(/^Sample Provider.*INV-2027-0001/);
  await desk.sees(/Booked Tue 5 Jan, 09:00–10:00 EST\s+Actual 09:00–10:20/);
  await desk.sees('20 min longer than booked');
  expect(await desk.violations()).toEqual([]);
  await desk.press('Reject');
  await desk.press('Reject');
  await desk.sees('Reason is required');
  await desk.fill('Reason', 'Mileage was not agreed');
  await desk.press('Reject');

  await phone.sees('Mileage was not agreed');
  await phone.press('Copy to a new draft');
  await phone.press('Remove Travel');
  await phone.press('Submit');
  await phone.sees('INV-2027-0002');
  await desk.press(/^Sample Provider.*INV-2027-0002/);
  await desk.press('Approve');
  await phone.sees('Approved');
  await desk.press('Mark paid');
  await desk.press('Yes, paid');
  await phone.sees('Paid on');
  await phone.sees('USD 60.00');
});

test('a refused receipt loses nothing and makes no second draft, and a good one reaches the admin', async () => {
  await onDay(5);
  const phone = await open(provider, { path: 'invoices' });
  const attach = async (buffer) => {
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      phone.press('Choose file'),
    ]);
    await chooser.setFiles({
      name: `receipt-${buffer.length}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    });
    await phone.sees(`receipt-${buffer.length}.jpg`);
    await phone.press('Done');
  };
  await phone.press('Invoice all');
  await phone.press('Add expense');
  await phone.fill('Description', 'Parking');
  await phone.fill('Price (USD)', '12');
  await attach(Buffer.from('not a picture'));
  await phone.press('Submit');
  await phone.sees('The draft is saved, but not the receipt for Parking');

  await phone.press('Edit Parking');
  await attach(await samplePhoto());
  await phone.press('Submit');
  await phone.sees('Submitted on');
  const { items } = await admin.get('/invoices');
  expect(items).toMatchObject([{ status: 'submitted', total: '52.00' }]);

  const desk = await open(admin, { path: `invoices/invoice/${items[0].id}` });
  await desk.press('View Receipt for Parking');
  await desk.byRole('dialog', 'Receipt for Parking').locator('img').first().waitFor();
});

test('a draft cannot be submitted offline, and is deleted only after a question', async () => {
  const { id } = await draftInvoice(provider, [await onDay(5)]);
  const phone = await open(provider, { path: `invoices/invoice/${id}` });
  await phone.sees('INV-2027-0001');
  await phone.setOffline(true);
  await phone.page
    .getByRole('button', { name: /Submit.*You're offline/, disabled: true })
    .waitFor();
  await phone.setOffline(false);
  await phone.press('Delete');
  await phone.press('Go back');
  expect((await provider.get('/invoices')).items).toHaveLength(1);
  await phone.press('Delete');
  await phone.press('Delete draft');
  await phone.sees('1 job ready to invoice');
});

test('several invoices are approved together', async () => {
  for (const day of [4, 5, 6]) await submittedInvoice(provider, [await onDay(day)]);
  const desk = await open(admin, { path: 'invoices' });
  await desk.tick('Select all 3');
  await desk.tick('Select INV-2027-0002 from Sample Provider');
  await desk.sees('2 selected · USD 80.00');
  expect(await desk.violations()).toEqual([]);
  await desk.press('Approve 2');
  await desk.sees('Approved (2)');
  expect((await admin.get('/invoices?status=submitted')).items).toMatchObject([
    { number: 'INV-2027-0002' },
  ]);
});

test("an admin raises a deactivated provider's last invoice", async () => {
  await onDay(5);
  await admin.post(`/providers/${provider.id}/deactivate`);
  const desk = await open(admin, { path: `providers/provider/${provider.id}` });
  await desk.press('Invoice all');
  await desk.press('Submit');
  await desk.sees('An admin, on their behalf');
  await desk.press('Approve');
  await desk.sees('Approved');
});

test('a client is billed on its terms without a doubtful job, previewed as text, and voided', async () => {
  const desk = await open(admin, { viewport: DESKTOP, path: 'settings' });
  await desk.press('Edit billing terms');
  await desk.fill('Minimum duration, in minutes', '120');
  await desk.press('Save terms');
  await desk.sees('Billing terms saved');
  const typed = '<img src=x> & co';
  await onDay(5, { title: typed, clientReference: 'CASE-7' });
  const forgotten = await onDay(6, { worked: ['01-06 09:00', '01-06 21:00'] });

  await desk.tab('Billing');
  await desk.press(/Sample Hospital.*1 time to check/);
  await desk.sees('11 h longer than booked');
  expect(await desk.violations()).toEqual([]);
  await desk.press('Create bill');
  await desk.press('Go back');
  await desk.tick(`Include ${forgotten.reference}`);
  await desk.fill('Purchase order or reference', 'PO-12');
  await desk.press('Create bill');

  await desk.press('View PDF');
  const sheet = desk.page.frameLocator('iframe').locator('body');
  const printed = await sheet.filter({ hasText: 'Total' }).innerText();
  for (const words of [typed, 'CASE-7', 'PO-12', 'Top-up to the 2 h minimum', 'USD 150.00'])
    expect(printed).toContain(words);
  expect(await sheet.locator('img').count()).toBe(0);
  await desk.press('Close');

  await desk.press('Void');
  await desk.press('Void bill');
  await desk.tab('Unbilled');
  await desk.sees('USD 1,050.00');
});

test("a finished job's rate is corrected, and the provider sees the new pay", async () => {
  const job = await onDay(5, { payRate: 40 });
  const phone = await open(provider, { path: `schedule/job/${job.id}` });
  await phone.sees('USD 40.00 for 1 h');
  const desk = await open(admin, { viewport: DESKTOP, path: `assignments/job/${job.id}` });
  await desk.press('Correct client or rates');
  await desk.fill('Pay rate', '45');
  await desk.fill('Reason', 'Agreed by phone');
  await desk.screenshot('charges');
  await desk.press('Save');
  await desk.sees(/^Corrected pay rate from 40.00 to 45.00: Agreed by phone/);
  await phone.sees('USD 45.00 for 1 h');

  await phone.byRole('button', 'Correct my times').waitFor();
  await admin.post(`/invoices/${(await submittedInvoice(provider, [job])).id}/approve`);
  await phone.seesNo('Correct my times');
});
