// What a browser adds: the keyboard, Back, reload and links.
import { FIXED_CODE } from '../backend/src/demo/apiClient.js';
import { HOSPITAL, newAgency, newJob, newProvider } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

const MOST_TABS = 120;

const focusOf = ({ page }) =>
  page.evaluate(() => {
    const element = document.activeElement;
    const { outlineStyle, outlineWidth, borderTopWidth } = getComputedStyle(element);
    return {
      name: element.ariaLabel ?? element.innerText,
      isMarked:
        (outlineStyle !== 'none' && outlineWidth !== '0px') ||
        (element.matches('input, textarea') && borderTopWidth === '2px'),
      isInDialog: Boolean(element.closest('[role=dialog]')),
    };
  });

const keyboardOf = (device) => {
  const { keyboard } = device.page;
  const tabTo = async (target) => {
    await target.waitFor();
    for (
      let presses = 0;
      !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      if (presses === MOST_TABS) throw new Error(`The Tab key never reached ${target}`);
      await keyboard.press('Tab');
    }
    expect(await focusOf(device)).toMatchObject({ isMarked: true });
  };
  return {
    press: async (name, role = 'button') => {
      await tabTo(device.byRole(role, name).last());
      await keyboard.press(role === 'button' ? 'Enter' : 'Space');
    },
    type: async (label, keys) => {
      await tabTo(device.field(label));
      await keyboard.type(keys);
    },
  };
};

test('the whole dispatch loop works from the keyboard alone', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const desk = await open(agency, { viewport: DESKTOP, locale: 'en-US' });
  const admin = keyboardOf(desk);
  await desk.sees('No assignments yet');
  await admin.press('New assignment');
  await admin.type('Title', 'Walk-in clinic');
  await admin.press('English-Spanish');
  await admin.type('Client name', 'Sample Clinic');
  await admin.type('Address', HOSPITAL);
  await admin.type('Start time', '0830A');
  await admin.type('End time', '0930A');
  await admin.type('Bill rate', '75');
  await admin.type('Pay rate', '40');
  await admin.press('Save');
  await admin.press('Match');
  await admin.press(person.name, 'checkbox');
  await admin.press('Send 1 offer');

  const provider = keyboardOf(await open(person, { viewport: DESKTOP }));
  await provider.press('Accept');
  await provider.press('Upcoming (1)', 'tab');
  await provider.press(/^Walk-in clinic/);
  await provider.press('Check in');
  await provider.press('Check out');
  await desk.within('Walk-in clinic').sees('Completed');
});

test('a dialog holds the focus, closes on Escape, and gives the focus back', async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency);
  const desk = await open(agency, { viewport: DESKTOP, path: `assignments/job/${job.id}` });
  await keyboardOf(desk).press('Cancel job');
  await desk.sees('Cancel this job?');
  for (let presses = 0; presses < 12; presses += 1) {
    await desk.page.keyboard.press('Tab');
    expect(await focusOf(desk)).toMatchObject({ isInDialog: true });
  }
  await desk.page.keyboard.press('Escape');
  await desk.seesNo('Cancel this job?');
  expect(await focusOf(desk)).toMatchObject({ name: 'Cancel job', isInDialog: false });
});

test('opening a screen moves the focus to its title', async () => {
  const desk = await open(await newAgency(server), { viewport: DESKTOP });
  await desk.sees('No assignments yet');
  await keyboardOf(desk).press('New assignment');
  await desk.field('Title').waitFor();
  await desk.page.locator('h1:focus').waitFor();
  expect((await focusOf(desk)).name).toBe('New assignment');
});

test("the browser's Back, Forward and reload keep the place and the filters", async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency);
  const admin = await open(agency);
  await admin.tab('Assignments');
  await admin.tab('Open (1)');
  await admin.press(/^Cardiology visit/);
  await admin.press('Match');
  await admin.sees('No providers yet');
  expect(admin.page.url()).toContain(`/app/assignments/job/${job.id}/match`);

  await admin.page.goBack();
  await admin.sees('History');
  await admin.page.goBack();
  expect(await admin.byRole('tab', 'Open (1)').getAttribute('aria-selected')).toBe('true');
  await admin.page.goForward();
  await admin.sees('History');
  await admin.page.reload();
  await admin.sees('History');
  await admin.press('Back');
  await admin.byRole('heading', 'Assignments').waitFor();
});

test('a link to a record opens after signing in, and a dead link says so', async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency);
  const admin = await open(server, { path: `assignments/job/${job.id}` });
  await admin.fill('E-mail address', agency.email);
  await admin.press('Send code');
  await admin.sees('Enter your code');
  await admin.page.keyboard.insertText(FIXED_CODE);
  await admin.sees(job.title);

  await admin.go('assignments/job/no-such-job');
  await admin.sees('Not found');
  await admin.go('no/such/screen');
  await admin.sees('Needs attention');
  expect(await admin.page.title()).toBe('Dashboard · Interpreter Scheduling');
});

test('a save whose reply is lost can be pressed again, and makes one record', async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency);
  const admin = await open(agency, { path: `assignments/new-job?copyOf=${job.id}` });
  await admin.page.route('**/assignments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await admin.press('Save');
  await admin.sees('The server could not be reached. Try again.');
  await admin.press('Save');
  await admin.sees('History');
  expect((await agency.get('/assignments')).items).toHaveLength(2);
});
