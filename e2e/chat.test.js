import { threadOf } from '../backend/testing/billing.js';
import { bookedJob, newAgency, newJob, newProvider } from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();
let admin, provider, threadId;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
  threadId = (await threadOf(provider)).id;
});

const openThread = (person, options) =>
  open(person, { path: `chat/thread/${threadId}`, ...options });
const write = async (device, body) => {
  await device.fill('Message', body);
  await device.press('Send');
};
const post = (person, body, fields) =>
  person.post(`/threads/${threadId}/messages`, { clientId: body, body, ...fields });
const stored = async () =>
  (await admin.get(`/threads/${threadId}/messages`)).items.map(({ body }) => body).reverse();

test('Acceptance 11: a message written offline is "Not sent" until Retry delivers it', async () => {
  const [desk, phone] = [await openThread(admin), await open(provider, { path: 'chat' })];
  await phone.press(/North Access/);
  await phone.setOffline(true);
  await write(phone, 'Running ten minutes late');
  await phone.sees('Not sent');
  expect(await phone.violations()).toEqual([]);

  await phone.setOffline(false);
  await phone.seesNo(/You're offline/);
  expect(await stored()).toEqual([]);
  await phone.press('Retry');
  await phone.sees('Sent');
  await desk.sees('Running ten minutes late');
  expect(await stored()).toEqual(['Running ten minutes late']);
});

test('unsent messages survive a reload, and leave in order', async () => {
  const phone = await openThread(provider);
  await phone.sees('No messages yet');
  await phone.setOffline(true);
  for (const body of ['One', 'Two', 'Three']) await write(phone, body);
  await phone.sees('Three');
  await phone.setOffline(false);
  await phone.page.reload();
  await phone.byRole('button', 'Retry').last().click();
  await phone.seesNo(/^(Not sent|Sending)$/);
  expect(await stored()).toEqual(['One', 'Two', 'Three']);
});

test('a question starts from its job, counts as unread, and shows the job live', async () => {
  const job = await bookedJob(admin, provider);
  const desk = await open(admin, { viewport: DESKTOP });
  const phone = await open(provider, { path: `chat/job/${job.id}` });
  await phone.press('Ask about this job');
  await write(phone, 'Which entrance?');

  await desk.tab('Chat, 1 waiting');
  await desk.press(/Sample Provider.*1 unread/);
  await desk.sees('Next, Wed 13 Jan, 09:00 EST: Cardiology visit');
  await desk.byRole('tab', 'Chat').waitFor();
  await desk.byRole('button', /Cardiology visit.*Accepted/).waitFor();
  expect(await desk.violations()).toEqual([]);
  await desk.fill('Message', 'It is off, sorry');
  await desk.page.keyboard.press('Enter');
  await admin.post(`/assignments/${job.id}/cancel`);
  await phone.sees('It is off, sorry');
  await phone.byRole('button', /Cardiology visit.*Cancelled/).waitFor();

  await post(admin, 'And this one?', {
    assignmentId: (await newJob(admin, { title: 'Secret' })).id,
  });
  await phone.sees('A job that has not been offered to you');
});

test('a long thread opens on its newest message, follows new ones, and pages back', async () => {
  for (let number = 1; number <= 70; number += 1) await post(admin, `Message ${number}`);
  const phone = await openThread(provider);
  const isInView = (words) =>
    expect(
      eventually(async () => {
        const { y } = await phone.text(words).boundingBox();
        if (y < 100 || y > 720) throw new Error(`${words} is at ${y}`);
        return true;
      }),
    ).resolves.toBe(true);
  await isInView('Message 70');
  await post(admin, 'Message 71');
  await isInView('Message 71');

  await phone.press('Earlier messages');
  await phone.seesNo('Earlier messages');
  await isInView('Message 21');
  await post(admin, 'Message 72');
  await phone.sees('Message 72');
  await isInView('Message 21');
  expect(await phone.text(/^Message \d+$/).allTextContents()).toEqual(
    Array.from({ length: 72 }, (_, index) => `Message ${index + 1}`),
  );

  await phone.fill('Message', 'x'.repeat(2001));
  await phone.sees(/2001 of 2000 characters/);
  expect(await phone.byRole('button', 'Send').isDisabled()).toBe(true);
  await write(phone, 'Back to the end');
  await isInView('Back to the end');
});
