import { fillDemo } from '../backend/src/demo/fillDemo.js';
import { apiClient } from '../backend/src/demo/apiClient.js';
import { assign, newAgency, newJob, newProvider } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

const FILLED = /^\d+ of \d+ jobs? filled$/;

test("a dispatcher plans the demo agency's week, edits it and sends it, and the offers arrive", async () => {
  const demo = await fillDemo(server.runtime);
  const admin = apiClient(server.url, demo.admin.token);
  const proposal = async () => (await admin.get('/plans/current')).plan.proposal;
  const desk = await open(admin, { path: 'plan', viewport: DESKTOP });
  await desk.sees('Make a plan');
  await desk.screenshot('plan-form');
  await desk.press('Make a plan');
  await desk.sees(FILLED);
  const blocks = desk.byRole('button', /, Proposed/);
  await blocks.first().waitFor();
  expect(await desk.violations()).toEqual([]);
  await desk.screenshot('plan-week');

  const { jobs, proposals } = await proposal();
  const openBlock = async (index) => {
    await blocks.nth(index).click();
    const heading = await desk.page.getByRole('dialog').getByRole('heading').textContent();
    return jobs.find(({ reference }) => heading.startsWith(`${reference} `));
  };
  const pinned = await openBlock(0);
  await desk.press('Pin');
  const dropped = await openBlock(1);
  await desk.press(/^Drop/);
  await desk.sees(/^Dropped \(\d\)$/);
  await desk.page.reload();
  await desk.sees(/^Dropped \(\d\)$/);
  const changed = await openBlock(1);
  await desk.press('Change');
  const other = desk.page
    .getByRole('dialog')
    .getByRole('button', { name: /Availab/ })
    .first();
  const chosenWords = await other.textContent();
  await desk.screenshot('plan-change');
  await other.click();
  await desk
    .byRole('button', /Pinned: /)
    .nth(1)
    .waitFor();

  const edited = await proposal();
  const takerOf = (job, among = edited.proposals) =>
    among.find((each) => each.assignmentId === job.id);
  expect(takerOf(pinned)).toMatchObject({
    pinned: true,
    providerId: takerOf(pinned, proposals).providerId,
  });
  expect(takerOf(dropped)).toBeUndefined();
  expect(chosenWords).toContain(takerOf(changed).providerName);

  const chosen = demo.providers.find(({ id }) => id === takerOf(changed).providerId);
  const phone = await open({ url: server.url, token: chosen.token });
  await phone.tab(/^Offers/);
  const before = await phone.text(changed.title).count();
  await desk.press(`Send ${edited.proposals.length} offers`);
  await desk.press('Send');
  await desk.sees(`${edited.proposals.length} offers sent`);
  await phone.text(changed.title).nth(before).waitFor();
  for (const { assignmentId, providerId } of edited.proposals) {
    const { items } = await admin.get(`/assignments/${assignmentId}/offers`);
    expect(items.filter(({ status }) => status === 'pending')).toMatchObject([{ providerId }]);
  }
  expect((await admin.get(`/assignments/${dropped.id}`)).status).toBe('open');
});

describe('on a small phone', () => {
  const SMALL = { viewport: { width: 320, height: 640 } };
  let admin, both, spanish, somali;
  beforeEach(async () => {
    admin = await newAgency(server);
    both = await newProvider(admin, { name: 'Sample Both', languages: ['Spanish', 'Somali'] });
    await newProvider(admin, { name: 'Sample Plain' });
    spanish = await newJob(admin);
    somali = await newJob(admin, { title: 'Intake', languagePair: 'Somali' });
  });

  test('a leftover says why, and what changed before sending is listed', async () => {
    await newJob(admin, { title: 'Second intake', languagePair: 'Somali' });
    const phone = await open(admin, { path: 'plan', ...SMALL });
    await phone.press('Make a plan');
    await phone.sees('2 of 3 jobs filled');
    await phone.sees('No plan could fill more hours.');
    await phone.sees(/^The only Somali interpreter is needed elsewhere at 09:00/);
    await phone.screenshot('plan-phone');

    await admin.post(`/assignments/${spanish.id}/cancel`, {});
    await phone.press('Send 2 offers');
    await phone.press('Send');
    await phone.sees('1 offer sent');
    await phone.sees('It is now cancelled');
    await phone.screenshot('plan-sent');
  });

  test('Rescue frees the only Somali interpreter once it is approved', async () => {
    await assign(admin, spanish, both);
    const phone = await open(admin, { path: `assignments/job/${somali.id}/match`, ...SMALL });
    await phone.sees(`Sample Plain takes over ${spanish.reference} from Sample Both`);
    expect(await phone.violations()).toEqual([]);
    await phone.screenshot('plan-rescue');
    await phone.press('Approve the moves');
    await phone.press('Make the moves');
    await phone.sees('Moves made');
    expect((await admin.get(`/assignments/${somali.id}`)).providerId).toBe(both.id);
  });
});
