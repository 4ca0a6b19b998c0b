import { FIXED_CODE } from '../backend/testing/apiClient.js';
import { newEmail } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

const signInAsNewcomer = async () => {
  const device = await open(server);
  await device.fill('E-mail address', newEmail());
  await device.screenshot('signin');
  await device.press('Send code');
  await device.sees('Enter your code');
  await device.screenshot('code');
  await device.page.keyboard.type(FIXED_CODE, { delay: 30 });
  await device.sees('Welcome');
  return device;
};

test('creates an agency', async () => {
  const admin = await signInAsNewcomer();
  await admin.press(/^Create agency/);
  await admin.fill('Agency name', 'North Access');
  await admin.fill('Your name', 'Sample Dispatcher');
  await admin.select('Time zone', 'America/New York');
  await admin.screenshot('create');
  await admin.press('Create agency');
  await admin.sees('America/New York');
  await admin.sees('Sign out');
  await admin.screenshot('account');
  expect(await admin.violations()).toEqual([]);
  await admin.setOffline(true);
  await admin.sees(/^Last updated|You're offline/);
  await admin.setOffline(false);
  await admin.seesNo("You're offline");
  expect(admin.page.url()).toMatch(/\/app\/\w+/);
});
