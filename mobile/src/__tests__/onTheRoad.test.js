import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { REROUTE_PAUSE_MS } from '#domain/geo/progress.js';
import { directRoute } from '#domain/geo/routes.js';
import * as people from '../../../backend/testing/people.js';
import { gps } from '../../testing/devices/location';
import { tray } from '../../testing/devices/notices';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';
import { createGuide } from '../services/guide';
import { connectedSocket } from '../services/socket';
import { signOut } from '../store/sessionStore';

const { at, bookedJob, HOSPITAL, newAgency, newProvider } = people;
const server = serverForTests();

const setUp = async () => {
  const admin = await newAgency(server);
  return { admin, provider: await newProvider(admin) };
};

/** Starts the app by a tap on a notification about the job. */
const openAt = (provider, job) => {
  tray.opener = { data: { kind: 'assignment', id: job.id } };
  return openApp(provider);
};

test('Acceptance 10: with location denied, Directions shows the address and the prompt', async () => {
  const { admin, provider } = await setUp();
  const job = await bookedJob(admin, provider);
  const phone = await openAt(provider, job);
  await phone.sees('The pin is approximate');
  // Android has no map without a key, and must not try to draw one.
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(gps.canAskAgain).toBe(true);

  await phone.press('Directions');
  await phone.sees('Location is off');
  await phone.sees(HOSPITAL);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await phone.press('Enable location');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await phone.press('Open in maps app');
  const link = Platform.select({ ios: 'maps://?daddr=', android: `geo:${job.lat},${job.lng}?q=` });
  expect(openUrl).toHaveBeenCalledWith(link + encodeURIComponent(HOSPITAL));

  gps.granted = true;
  await phone.press('Enable location');
  await waitFor(() => expect(gps.watchers.size).toBe(1));
  act(() => gps.moveTo({ lat: job.lat - 0.01, lng: job.lng }));
  await phone.sees('Head north for 1.1 km');
  screen.unmount();
  await waitFor(() => expect(gps.watchers.size).toBe(0));
});

test('a push shows on the device and opens its job; reminders follow the job until sign-out', async () => {
  const { admin, provider } = await setUp();
  tray.allowed = true;
  const phone = await openApp(provider);
  await waitFor(() => expect(connectedSocket()).not.toBeNull());
  const job = await bookedJob(admin, provider);
  const when = `${job.reference}, Wed 13 Jan, 09:00 EST`;
  await waitFor(() => expect(tray.shown).toMatchObject([{ title: `Assigned to you: ${when}` }]));

  // The test server's clock reads Monday 08:00.
  const hoursToReminders = () =>
    [...tray.set.values()].map(({ timestamp }) => Math.round((timestamp - Date.now()) / 3_600_000));
  await waitFor(() => expect(hoursToReminders()).toEqual([25, 48]));
  expect([...tray.set.values()][0].title).toBe(`Coming up: ${when}`);

  act(() => tray.tap(tray.shown[0]));
  await phone.sees('The pin is approximate');
  await waitFor(async () => expect((await provider.get('/notifications')).unread).toBe(0));

  const later = { start: at('01-13 13:00'), end: at('01-13 14:00') };
  await admin.patch(`/assignments/${job.id}`, { version: job.version, ...later });
  await waitFor(() => expect(hoursToReminders()).toEqual([29, 52]));
  await admin.post(`/assignments/${job.id}/cancel`, {});
  await waitFor(() => expect(hoursToReminders()).toEqual([]));

  await bookedJob(admin, provider);
  await waitFor(() => expect(tray.set.size).toBe(2));
  await act(signOut);
  await waitFor(() => expect([tray.set.size, tray.shown.length]).toEqual([0, 0]));
});

test('with the server out of reach, the guide keeps its route and asks once per pause', async () => {
  jest.useFakeTimers();
  const site = { lat: 0.1, lng: 0, address: HOSPITAL, locationPrecision: 'exact' };
  const road = { ...directRoute({ lat: 0, lng: 0 }, site), approximate: false };
  const fetchRoute = jest.fn().mockRejectedValue(new Error('offline')).mockResolvedValueOnce(road);
  const show = jest.fn();
  const guide = createGuide(site, fetchRoute, show);
  try {
    for (let tenth = 0; tenth < 30; tenth += 1) {
      guide.move({ lat: 0, lng: tenth * 0.001 });
      await jest.advanceTimersByTimeAsync(REROUTE_PAUSE_MS / 10 - 1);
    }
    expect(fetchRoute).toHaveBeenCalledTimes(3);
    expect(show.mock.lastCall[0]).toMatchObject({ route: road, offRoute: true, unanswered: true });

    guide.move(site);
    guide.move({ ...site, lng: 0.001 });
    await jest.advanceTimersByTimeAsync(2 * REROUTE_PAUSE_MS);
    expect(show.mock.lastCall[0]).toMatchObject({ progress: { arrived: true }, offRoute: false });
    expect(fetchRoute).toHaveBeenCalledTimes(3);
  } finally {
    guide.stop();
    jest.useRealTimers();
  }
});
