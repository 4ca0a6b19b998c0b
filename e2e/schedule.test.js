// The board and availability. The agency is in New York, the browser in Los Angeles and the server in Auckland.
import {
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  newProviders,
} from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

let admin, signer, speaker;
beforeEach(async () => {
  admin = await newAgency(server);
  signer = await newProvider(admin, { name: 'A Signer', languages: ['ASL'] });
  speaker = await newProvider(admin, { name: 'B Speaker' });
});

const openBoard = (query = 'date=2027-01-13', viewport = DESKTOP) =>
  open(admin, { path: `schedule?${query}`, viewport });
const weekly = (provider, weekdays, startTime, endTime) =>
  provider.post('/availability/weekly', { weekdays, startTime, endTime, kind: 'available' });
const blockIn = (board, row, status = '') =>
  board.within(row).byRole('button', new RegExp(`^Cardiology visit.*${status}`));
const expectAccessible = async (device) => {
  await device.page.mouse.move(0, 0);
  expect(await device.violations()).toEqual([]);
};

const drag = async ({ page }, block, row) => {
  await block.hover();
  const { x, y, width, height } = await page.getByRole('group', { name: row }).boundingBox();
  await page.mouse.down();
  // So quick that its first move is already off the block.
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 2 });
  await page.mouse.up();
};

describe('the board', () => {
  test('places a job under its hour in the agency zone, with a line at now', async () => {
    await bookedJob(admin, speaker, { start: at('01-11 09:00'), end: at('01-11 11:00') });
    const board = await openBoard('');
    const block = await blockIn(board, 'B Speaker', '09:00–11:00 EST, Accepted').boundingBox();
    const xOf = async (time) => (await board.text(time).boundingBox()).x;
    expect(block.x).toBeCloseTo(await xOf('09:00'), 0);
    expect(block.x + block.width).toBeCloseTo(await xOf('11:00'), 0);
    expect((await board.page.getByTestId('now').last().boundingBox()).x).toBeCloseTo(
      await xOf('08:00'),
      -1,
    );
    await expectAccessible(board);
  });

  test('a job dragged to a row is offered, and turns accepted as the provider accepts', async () => {
    await newJob(admin);
    const [board, phone] = [await openBoard(), await open(speaker)];
    await drag(board, blockIn(board, 'Unfilled'), 'A Signer');
    await board.sees('A Signer cannot take this job');
    await board.press('Close');

    await drag(board, blockIn(board, 'Unfilled'), 'B Speaker');
    await board.press('Send offer');
    await blockIn(board, 'B Speaker', 'Offered').waitFor();
    await phone.press('Accept');
    await blockIn(board, 'B Speaker', 'Accepted').waitFor();
    await board.sees('Nothing to fill');
  });

  test('a job is assigned from the keyboard alone, with a warning about time off', async () => {
    await speaker.post('/availability/days-off', {
      firstDate: '2027-01-13',
      lastDate: '2027-01-13',
    });
    const job = await newJob(admin);
    const board = await openBoard('date=2027-01-13&view=week');
    const { keyboard } = board.page;
    const tabTo = async (name, most) => {
      const target = board.byRole('button', name);
      await target.waitFor();
      for (let presses = 0; presses < most; presses += 1) {
        await keyboard.press('Tab');
        if (await target.evaluate((node) => node === document.activeElement))
          return keyboard.press('Enter');
      }
      throw new Error(`${name} is more than ${most} presses of Tab away`);
    };

    await tabTo(/^Cardiology visit/, 60);
    await board.sees('1 can take it');
    await keyboard.press('Escape');
    await board.seesNo('1 can take it');
    await tabTo(/^Cardiology visit/, 60);
    await board.sees('1 can take it');
    await board.sees('Does not work in Spanish');
    await expectAccessible(board);
    await tabTo(/^Give it to B Speaker/, 3);
    await board.sees('Marked unavailable at this time');
    await tabTo('Assign anyway', 4);
    await board.sees('Assigned to B Speaker');
    expect((await admin.get(`/assignments/${job.id}`)).providerId).toBe(speaker.id);
  });

  test('filters narrow the rows', async () => {
    await weekly(speaker, [2], '09:00', '10:00');
    const board = await openBoard();
    await board.select('Language', 'American Sign Language');
    await board.seesNo('B Speaker');
    await board.press('Clear filters');
    await board.sees('B Speaker');

    await board.press('Free between');
    await board.fill('Date', '2027-01-12');
    await board.fill('Until', '10:00');
    const asked = board.page.waitForRequest(/freeFrom/);
    await board.press('Show who is free');
    expect(new URL((await asked).url()).searchParams.get('freeFrom')).toBe(
      '2027-01-12T14:00:00.000Z',
    );
    await board.sees('Free: Tue 12 Jan, 09:00–10:00 EST');
    await board.sees('B Speaker');
    await board.seesNo('A Signer');
  });

  test('draws only the rows in view, and loads the next page on the way down', async () => {
    await newProviders(admin, 70);
    const board = await openBoard();
    await board.within('B Speaker').byRole('button').hover();
    expect(await board.text(/^Sample Provider/).count()).toBeLessThan(40);
    await eventually(async () => {
      await board.page.mouse.wheel(0, 600);
      expect(await board.text('Sample Provider 9').count()).toBe(1);
    });
  });

  test('on a small phone it is an agenda with the same facts and actions', async () => {
    await weekly(speaker, [3], '08:00', '17:00');
    await newJob(admin);
    const phone = await openBoard('date=2027-01-13', { width: 320, height: 640 });
    await blockIn(phone, 'Unfilled').waitFor();
    await expectAccessible(phone);
    await blockIn(phone, 'Unfilled').click();
    await phone.within('B Speaker').sees('Available 08:00–17:00');
    await phone.press('Offer or assign to B Speaker');
    await phone.press('Assign');
    await blockIn(phone, 'B Speaker', 'Accepted').waitFor();
  });
});

describe('availability', () => {
  const addHours = async (phone, day, from, until) => {
    await phone.press(`Add hours on ${day}`);
    await phone.fill('From', from);
    await phone.fill('Until', until);
    await phone.press('Save');
  };
  const verdictOn = async (board, start, end) => {
    await newJob(admin, { start, end, title: `Job at ${start}` });
    await board.within('Unfilled').press(new RegExp(`^Job at ${start}`));
    await board.sees('1 can take it');
    const verdict = await board
      .within('B Speaker')
      .text(/Can take it/)
      .innerText();
    await board.press('Deselect');
    return verdict;
  };

  test('hours typed on a phone mean the agency’s clock, overnight and as the clocks change', async () => {
    const phone = await open(speaker, { path: 'availability' });
    await phone.press('Add hours');
    await expectAccessible(phone);
    await phone.press('Save');
    await addHours(phone, 'Sunday', '09:00', '12:00');
    await addHours(phone, 'Friday', '22:00', '06:00');
    await phone.within('Friday').sees('22:00–06:00 next day');
    await expectAccessible(phone);

    const board = await openBoard('date=2027-03-14&view=week');
    expect(await verdictOn(board, '2027-03-14T13:00Z', '2027-03-14T14:00Z')).toBe('✓ Can take it');
    expect(await verdictOn(board, '2027-03-14T16:00Z', '2027-03-14T17:00Z')).toMatch(/no hours/);
    expect(await verdictOn(board, at('03-19 23:30'), at('03-20 00:30'))).toBe('✓ Can take it');
  });

  test('a dated change refuses a skipped time, and counts on its date alone', async () => {
    const phone = await open(speaker, { path: 'availability' });
    await phone.press('Change one date');
    await phone.fill('Date', '2027-03-14');
    await phone.fill('From', '02:30');
    await phone.press('Save');
    await phone.sees(/That time does not exist/);
    await phone.fill('Date', '2027-01-16');
    await phone.fill('From', '10:00');
    await phone.fill('Until', '14:00');
    await phone.press('Save');
    await phone.sees('Available 10:00–14:00');

    const board = await openBoard('date=2027-01-16&view=week');
    expect(await verdictOn(board, at('01-16 11:00'), at('01-16 12:00'))).toBe('✓ Can take it');
    await board.press('Next week');
    expect(await verdictOn(board, at('01-23 11:00'), at('01-23 12:00'))).toMatch(/no hours/);
  });

  test('a day is copied, changed and removed', async () => {
    await weekly(speaker, [1], '08:00', '12:00');
    const phone = await open(speaker, { path: 'availability' });
    await phone.press('Copy Monday');
    await phone.tick('Tuesday');
    await phone.tick('Thursday');
    await phone.press('Copy');
    await phone.press('08:00–12:00, Tuesday. Change');
    await phone.press('All day');
    await phone.press('Save');
    await phone.within('Tuesday').sees('All day');
    await phone.press('08:00–12:00, Monday. Change');
    await phone.press('Remove');
    await phone.within('Monday').seesNo('08:00–12:00');
    await phone.within('Thursday').sees('08:00–12:00');
  });

  test('one tap on a phone shows on the board', async () => {
    const [board, phone] = [await openBoard(''), await open(speaker, { path: 'availability' })];
    await board.sees('Free now: 0');
    await phone.press('Free today');
    await board.within('B Speaker').sees('Free now · Spanish');
    await board.sees('Free now: 1');
    await phone.press('Busy for 2 hours');
    await board.within('B Speaker').sees('Unavailable now · Spanish');
    await phone.sees('Off 08:00–10:00');
  });

  test('days off that an admin enters over a booked job warn both sides', async () => {
    await bookedJob(admin, speaker);
    const phone = await open(speaker, { path: 'availability' });
    const desk = await openBoard();
    await desk.press(/^B Speaker/);
    await desk.within('Wed 13 Jan').sees('2 h booked');
    await expectAccessible(desk);
    await desk.press('Edit availability');
    await desk.press('Add days off');
    await desk.fill('First day', '2027-01-13');
    await desk.fill('Last day', '2027-01-15');
    await desk.press('Save');
    for (const device of [desk, phone]) {
      await device.sees('3 days off');
      await device.sees('Time off overlaps a booked job');
    }
    await phone.press(/^Remove Wed 13 Jan – Fri 15 Jan/);
    await desk.seesNo('Time off overlaps a booked job');
  });

  test('the calendar splits an overnight job between its days', async () => {
    await bookedJob(admin, signer, {
      languagePair: 'ASL',
      start: at('01-11 22:00'),
      end: at('01-12 06:00'),
    });
    const phone = await open(signer);
    await phone.tab('Calendar');
    await phone.within('Today, Mon 11 Jan').sees('2 h booked');
    await phone.within('Tue 12 Jan').sees('6 h booked');
    await expectAccessible(phone);
  });
});
