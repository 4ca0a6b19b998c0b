import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createChangeMerger } from '../liveChanges';

let client, changes, version;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A query on screen, whose reply takes `ms` and gives the version at which it was asked. */
const show = (live, ms = 10) => {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms, version)));
  new QueryObserver(client, { queryKey: live, queryFn, meta: { live } }).subscribe(() => {});
  return { refetches: () => queryFn.mock.calls.length - 1, shown: () => client.getQueryData(live) };
};

const change = (kind, id = 'any') => {
  version += 1;
  changes.note({ kind, id });
};

const stream = async (count, gapMs) => {
  for (let sent = 0; sent < count; sent += 1) {
    change('assignment');
    await pass(gapMs);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  client = new QueryClient();
  changes = createChangeMerger(client);
  version = 0;
});
afterEach(() => {
  changes.stop();
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('a change refreshes the queries on its kind or its record at once, and no others', async () => {
  const queries = [['assignment'], ['assignment:a'], ['assignment:b'], ['invoice']].map((live) =>
    show(live),
  );
  await pass(100);
  change('assignment', 'a');
  await pass(50);
  expect(queries.map(({ shown }) => shown())).toEqual([1, 1, 0, 0]);
});

test.each([0, 5, 20, 45])(
  '200 changes %d ms apart cause at most 5 refetches, and end true',
  async (gapMs) => {
    const list = show(['assignment']);
    await pass(100);
    await stream(200, gapMs);
    await pass(300);
    expect(list.shown()).toBe(200);
    expect(list.refetches()).toBeLessThanOrEqual(5);
  },
);

test('a burst of one kind does not hold up another', async () => {
  const [, invoices] = [show(['assignment']), show(['invoice'])];
  await stream(100, 30);
  change('invoice');
  await pass(50);
  expect(invoices.shown()).toBe(101);
});

test('on a slow link, steady changes still show', async () => {
  const list = show(['assignment'], 5000);
  await stream(40, 500);
  expect(list.shown()).toBeGreaterThan(15);
  await pass(11_000);
  expect(list.shown()).toBe(40);
});

test('catching up asks again for a first load that was under way', async () => {
  const list = show(['assignment'], 1000);
  version = 7;
  changes.catchUp();
  await pass(2100);
  expect(list.shown()).toBe(7);
});
