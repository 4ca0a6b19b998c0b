import { FIXED_CODE } from '../../../backend/testing/apiClient.js';
import { newEmail } from '../../../backend/testing/people.js';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();

test('creates an agency', async () => {
  const phone = await openApp(server);
  await phone.fill('E-mail address', newEmail());
  await phone.press('Send code');
  await phone.fill('Code digit', FIXED_CODE);
  await phone.press(/Create agency/);
  await phone.fill('Agency name', 'North Access');
  await phone.fill('Your name', 'Sample Dispatcher');
  await phone.select('Time zone', 'America/New York');
  await phone.press('Create agency');
  await phone.sees('Times shown in');
});
