import { makePlan } from './makePlan.js';
import { findRescue } from './rescue.js';
import { booking, COURT, everyDay, kmNorth, NOW, provider, seat } from './testing/sampleDays.js';

const plan = (seats, providers, more) => makePlan({ seats, providers, now: NOW, ...more });
const takers = (...input) =>
  Object.fromEntries(plan(...input).proposals.map((each) => [each.assignmentId, each.providerId]));

describe('what it values', () => {
  test('it saves the scarce provider for the job that needs them', () => {
    const providers = [
      provider('both', { languages: ['es', 'so'] }),
      provider('far', { home: kmNorth(20) }),
    ];
    const seats = [seat('spanish'), seat('somali', { language: 'so' })];
    expect(takers(seats, providers)).toEqual({ spanish: 'far', somali: 'both' });
    expect(plan(seats, providers).figures).toEqual({
      open: { jobs: 2, minutes: 120 },
      filled: { jobs: 2, minutes: 120, travelMinutes: 90 },
      oneAtATime: { jobs: 1, minutes: 60, travelMinutes: 10 },
      atMostMore: 0,
    });
  });

  test('hours by default, jobs on request, and urgent work before either', () => {
    const long = seat('long', { hour: 9, hours: 5 });
    const short = [seat('a', { hour: 9 }), seat('b', { hour: 11 })];
    const filled = (seats, goal) => Object.keys(takers(seats, [provider('one')], { goal })).sort();
    expect(filled([long, ...short])).toEqual(['long']);
    expect(filled([long, ...short], 'jobs')).toEqual(['a', 'b']);
    expect(filled([long, seat('urgent', { hours: 0.5, urgent: true })])).toEqual(['urgent']);
    expect(filled([{ ...long, urgent: true }, ...short], 'jobs')).toEqual(['long']);
  });

  test('unstated availability is a last resort, and unavailable is none', () => {
    const providers = [
      provider('off', { blocks: everyDay('00:00', '00:00', 'unavailable') }),
      provider('silent', { blocks: [] }),
      provider('stated', { home: kmNorth(30) }),
    ];
    expect(takers([seat('a')], providers)).toEqual({ a: 'stated' });
    const { proposals } = plan([seat('a'), seat('b'), seat('c')], providers);
    expect(Object.fromEntries(proposals.map((each) => [each.providerId, each.warnings]))).toEqual({
      stated: [],
      silent: ['Has not said whether they are available'],
    });
  });

  test('preference and continuity outweigh a short trip', () => {
    const providers = [provider('near'), provider('known', { home: kmNorth(5) })];
    const list = [{ list: 'preferred', providerId: 'known' }];
    const continuity = new Map([['known', 'consumer']]);
    expect(takers([seat('a')], providers)).toEqual({ a: 'near' });
    expect(takers([seat('a', { list })], providers)).toEqual({ a: 'known' });
    expect(takers([seat('a', { continuity })], providers)).toEqual({ a: 'known' });
  });

  test('a series stays with one provider, and other work is spread', () => {
    const providers = [provider('one'), provider('two')];
    const week = (more) =>
      [0, 1, 2, 3].map((day) => seat(`d${day}`, { hour: 10 + 24 * day, ...more }));
    expect(new Set(Object.values(takers(week({ seriesId: 'class' }), providers))).size).toBe(1);
    expect(Object.values(takers(week(), providers)).sort()).toEqual(['one', 'one', 'two', 'two']);
  });

  test('it sends someone who is already there for an accepted job', () => {
    const there = provider('there', { bookings: [booking('held', { hour: 8, km: 30 })] });
    const nearer = provider('nearer', { home: kmNorth(20) });
    expect(takers([seat('a', { km: 30 })], [nearer, there])).toEqual({ a: 'there' });
  });

  test('a day of very many sought-after calls is still filled', () => {
    const calls = Array.from({ length: 240 }, (_, index) =>
      seat(`c${index}`, { hour: (index % 120) / 5, hours: 0.2, remote: true }),
    );
    const { figures } = makePlan(
      { seats: calls, providers: [provider('one', { blocks: [] })], now: NOW },
      { work: 2e7 },
    );
    expect(figures.filled.jobs).toBe(120);
  });
});

describe('pins', () => {
  const providers = [provider('near'), provider('far', { home: kmNorth(50), travelRadiusKm: 10 })];
  const pin = (assignmentId, providerId) => ({ assignmentId, providerId });

  test('a pin may overrule the radius, and the rest is planned around it', () => {
    const { proposals } = plan([seat('a'), seat('b')], providers, { pins: [pin('a', 'far')] });
    expect(proposals).toMatchObject([
      { ...pin('a', 'far'), pinned: true, warnings: [expect.stringMatching(/travel radius/)] },
      { ...pin('b', 'near'), pinned: false },
    ]);
  });

  test('of two that clash, the first stands', () => {
    const pins = [pin('b', 'near'), pin('a', 'near')];
    expect(plan([seat('a'), seat('b')], providers, { pins })).toMatchObject({
      proposals: [pin('b', 'near')],
      refusedPins: [{ assignmentId: 'a', reason: 'near is needed elsewhere' }],
    });
  });

  test('neither a pin nor a drop leaves half a team', () => {
    const team = [seat('a', { teamId: 'T' }), seat('b', { teamId: 'T' })];
    expect(takers(team, providers, { pins: [pin('a', 'near')] })).toEqual({});
    expect(takers(team, [provider('one'), provider('two')], { dropped: ['b'] })).toEqual({});
  });
});

describe('leftovers', () => {
  const trial = (id, more) => seat(id, { language: 'so', credential: 'court', ...more });
  const somali = (id, more) => provider(id, { languages: ['so'], credentials: [COURT], ...more });

  test('the scarce people are named, with a time that would work', () => {
    const seats = [trial('J-1', { urgent: true }), trial('J-2', { urgent: true }), trial('J-3')];
    const [{ reason, remedy }] = plan(seats, [somali('A'), somali('B'), provider('C')]).leftovers;
    expect(reason).toMatch(
      /^The only two Somali interpreters with court are needed elsewhere at 10:00 \(J-[12], J-[12]\)\.$/,
    );
    expect(remedy).toBe('Ask the client to move it: A could take it at 11:30.');
  });

  test('a credential awaiting review is the fix', () => {
    const credentials = [{ id: 'waiting', typeKey: 'court', status: 'pending' }];
    expect(plan([trial('a')], [somali('A', { credentials })]).leftovers).toMatchObject([
      {
        reason: 'There is no Somali interpreter with court who may take it.',
        remedy: 'A comes closest. court: credential awaiting review.',
        fix: { kind: 'credential', id: 'waiting' },
      },
    ]);
  });

  test('different obstacles are counted', () => {
    const providers = [
      provider('A', { blocks: everyDay('00:00', '00:00', 'unavailable') }),
      provider('B', { home: kmNorth(50), travelRadiusKm: 10 }),
    ];
    expect(plan([seat('a')], providers).leftovers[0].reason).toBe(
      'Of the 2 Spanish interpreters, 1 is marked unavailable and 1 lives too far away.',
    );
  });
});

describe('rescue', () => {
  const held = { fr: seat('fr', { language: 'fr' }), es: seat('es') };
  const providers = [
    provider('A', { languages: ['so', 'fr'], bookings: [booking('fr')] }),
    provider('B', { languages: ['fr', 'es'], bookings: [booking('es')] }),
    provider('C'),
  ];
  const rescue = async (people, movable = held) =>
    (
      await findRescue(seat('so', { language: 'so' }), people, (ids) =>
        ids.flatMap((id) => movable[id] ?? []),
      )
    )?.map((move) => `${move.seat.id} to ${move.provider.id}`);

  test('it finds a chain, and the shortest', async () => {
    expect(await rescue(providers)).toEqual(['so to A', 'fr to B', 'es to C']);
    const french = provider('D', { languages: ['fr'], home: kmNorth(40) });
    expect(await rescue([...providers, french])).toEqual(['so to A', 'fr to D']);
  });

  test('it finds none through a job that may not move', async () =>
    expect(await rescue(providers, { fr: held.fr })).toBeUndefined());
});
