import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { submittedInvoice, threadOf, workedJob } from '../../../backend/testing/billing.js';
import { newAgency, newProvider } from '../../../backend/testing/people.js';
import { printed } from '../../testing/devices/printer';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const startInvoice = async () => {
  const phone = await openApp(provider);
  await phone.tab('Invoices');
  await phone.press('New invoice');
  return phone;
};

test('Acceptance 7: a job from 09:00 to 10:20 at 40 is invoiced as 1.5 h and 60.00', async () => {
  const job = await workedJob(admin, provider, ['01-05 09:00', '01-05 10:20']);
  const phone = await startInvoice();
  await phone.tick(`Include ${job.reference}`);
  await phone.press('Save draft');
  await phone.press('View PDF');
  await phone.sees('1.5 h');
  await phone.sees('60.00');
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/INV-2027-0001\.pdf$/) }),
  );
  expect(printed.at(-1)).toMatch(/1\.5 h.*60\.00/s);
});

test('Acceptance 8: a job on a submitted invoice is not offered again', async () => {
  const invoiced = await workedJob(admin, provider, ['01-05 09:00', '01-05 10:00']);
  const free = await workedJob(admin, provider, ['01-06 09:00', '01-06 10:00']);
  await submittedInvoice(provider, [invoiced]);
  const phone = await startInvoice();
  await phone.sees(`Include ${free.reference}`);
  expect(screen.queryByText(`Include ${invoiced.reference}`)).toBeNull();
});

test('Acceptance 11: a message written offline is "Not sent", also after a restart, until Retry', async () => {
  const messagesPath = `/threads/${(await threadOf(provider)).id}/messages`;
  const phone = await openApp(provider);
  const openThread = async (name) => {
    await phone.tab(/^Chat/);
    await phone.press(name);
  };
  await openThread(/North Access/);
  phone.setOffline(true);
  await phone.fill('Message', 'Running ten minutes late');
  await phone.press('Send');
  await phone.sees('Not sent');

  phone.setOffline(false);
  phone.restart();
  await openThread(/North Access/);
  await phone.sees('Not sent');
  expect((await admin.get(messagesPath)).items).toEqual([]);
  await phone.press('Retry');
  await phone.sees('Sent');

  const adminPhone = await openApp(admin);
  await adminPhone.tab('Chat, 1 waiting');
  await adminPhone.sees('Running ten minutes late');
  expect((await admin.get(messagesPath)).items).toHaveLength(1);
});
