import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { bookedJob, newAgency, newJob, newProvider } from '../../../backend/testing/people.js';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();

let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

test('a provider sets overnight hours, and reads the schedule after a restart with no network', async () => {
  await bookedJob(admin, provider);
  const phone = await openApp(provider);
  await phone.tab('Availability');
  await phone.press('Add hours');
  await phone.setWhen('From', '22:00');
  await phone.setWhen('Until', '06:00');
  await phone.press('Save');
  expect(await phone.sees('22:00–06:00 next day')).toHaveLength(5);
  await waitFor(async () => {
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(saved.join()).toMatch('2027-01-14T03:00');
  });

  phone.setOffline(true);
  phone.restart();
  await phone.sees(/^Last updated/);
  await phone.tab('Calendar');
  await phone.sees('2 h booked');
  await phone.tab('Availability');
  expect(await screen.findByRole('button', { name: /Free today/ })).toBeDisabled();
});

test('a dispatcher sees a provider turn free, and assigns a job from the agenda', async () => {
  const job = await newJob(admin, { start: '2027-01-11T20:00Z', end: '2027-01-11T21:00Z' });
  const phone = await openApp(admin);
  await phone.tab('More');
  await phone.press(/Schedule/);
  await phone.sees('No hours now');
  await provider.post('/availability/free-today');
  await phone.sees('Free now');
  await phone.press(/^Cardiology visit, Mon 11 Jan, 15:00–16:00 EST, Open/);
  await phone.press('Offer or assign to Sample Provider');
  await phone.press('Assign');
  await phone.sees('Nothing to fill');
  expect((await admin.get(`/assignments/${job.id}`)).providerId).toBe(provider.id);
});
