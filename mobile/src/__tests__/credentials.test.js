import { screen, waitFor } from '@testing-library/react-native';
import ImageViewing from 'react-native-image-viewing';
import { samplePdf } from '../../../backend/src/demo/sampleDocuments.js';
import {
  at,
  newAgency,
  newJob,
  newProvider,
  verifiedCredential,
} from '../../../backend/testing/people.js';
import { camera, willPick } from '../../testing/devices/pickers';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const openCredentials = async (person) => {
  const phone = await openApp(person);
  await phone.tab(/More/);
  await phone.press(/^Credentials(?! (to|exp))/);
  return phone;
};

test('Acceptance 9: a credential that ended yesterday expires overnight, and stops matching', async () => {
  await verifiedCredential(admin, provider, { expiresOn: '2027-01-31' });
  await newJob(admin, { requiredCredentialType: 'court' });
  let phone = await openCredentials(provider);
  await phone.press(/court/);
  await phone.press('Edit');
  await phone.setWhen('Expiry date', '2027-01-10');
  await phone.press('Send for review');
  await phone.sees('Pending');

  phone = await openCredentials(admin);
  await phone.press(/court/);
  await phone.press('Verify court');
  await phone.sees('Nothing to review');
  await phone.tab('All');
  await phone.sees('Verified');
  await server.setClock(at('01-12 00:00'));
  await server.sweep();
  await phone.sees('Expired');

  await phone.tab(/Assignments/);
  await phone.press(/Cardiology visit/);
  await phone.press('Match');
  await phone.sees('Not eligible');
  await phone.sees(/court: valid only until 10 Jan 2027/);
});

test('with the camera denied, a PDF is sent instead, and opens page by page', async () => {
  const phone = await openCredentials(provider);
  await phone.press('Add credential');
  await phone.fill('Type', 'State license');
  await phone.select('State', 'Maryland');
  await phone.fill('Number', 'SAMPLE-7');
  await phone.fill('Issuer', 'Sample Board');
  camera.granted = false;
  await phone.press('Take photo');
  await phone.sees(/^Allow the camera/);
  willPick(samplePdf([['Front'], ['Back']]), 'licence.pdf', 'application/pdf');
  await phone.press('Choose file');
  await phone.sees('licence.pdf');
  await phone.press('Send for review');
  await phone.sees('Sent to your agency for review');

  await phone.press(/State licence \(Maryland\)/);
  await phone.press('Enlarge');
  await phone.press('Next page');
  await phone.sees('Page 2 of 2');
  const { items } = await provider.get('/credentials');
  const page = await provider.get(`${items[0].fileUrl}/pages/2`);
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(ImageViewing).props.images).toEqual([
      { uri: `data:image/jpeg;base64,${page.toString('base64')}` },
    ]),
  );
});
