import fc from 'fast-check';
import { totalOf } from '../money/amounts.js';
import { addHours, addMinutes } from '../time/instants.js';
import { billLines, extraLine, payLines } from './lines.js';
import { isLateCancellation, termsFor } from './terms.js';
import { timeFlag } from './timeFlags.js';
import { summariseUnbilled } from './unbilled.js';

const start = '2027-01-12T14:00:00.000Z';

const job = ({ booked = 120, worked = booked, late = 0, ...fields } = {}) => ({
  title: 'Hearing',
  status: 'completed',
  start,
  end: addMinutes(start, booked),
  checkInAt: addMinutes(start, late),
  checkOutAt: addMinutes(start, late + worked),
  payRate: '40.00',
  billRate: '75.00',
  ...fields,
});

test.each([
  [0, '0.25'],
  [15, '0.25'],
  [16, '0.5'],
  [80, '1.5'],
  [120, '2'],
])('%i minutes are %s hours for provider and client alike', (worked, quantity) => {
  const done = job({ worked });
  expect([...payLines(done), ...billLines(done)]).toMatchObject([{ quantity }, { quantity }]);
});

test('totals agree with integer arithmetic', () => {
  const thousandths = (most) => fc.bigInt(1n, most);
  const asText = (units, places) => {
    const digits = String(units).padStart(places + 1, '0');
    return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  };
  const roundedCents = (millionths) => asText((millionths + 5000n) / 10_000n, 2);
  const work = fc.record({
    worked: fc.nat(1440),
    minimum: fc.nat(12),
    rate: thousandths(500_000n),
  });
  const extra = fc.tuple(thousandths(9_999_999_999n), thousandths(9_999_999_999n));

  fc.assert(
    fc.property(fc.array(work, { minLength: 1 }), fc.array(extra), (works, extras) => {
      const jobs = works.map(({ worked, minimum, rate }) =>
        job({
          worked,
          payRate: asText(rate, 3),
          billRate: asText(rate, 3),
          billingTerms: { minimumMinutes: minimum * 15 },
        }),
      );
      const forJobs = works.reduce((sum, { worked, minimum, rate }) => {
        const quarters = BigInt(Math.max(1, minimum, Number((BigInt(worked) + 14n) / 15n)));
        return sum + quarters * 250n * rate;
      }, 0n);
      const forExtras = extras.reduce((sum, [quantity, price]) => sum + quantity * price, 0n);
      const extraLines = extras.map(([quantity, price]) =>
        extraLine({ quantity: asText(quantity, 3), unitPrice: asText(price, 3) }),
      );

      expect(totalOf([...jobs.flatMap(payLines), ...extraLines])).toBe(
        roundedCents(forJobs + forExtras),
      );
      expect(totalOf(jobs.flatMap(billLines))).toBe(roundedCents(forJobs));
      expect(summariseUnbilled(jobs, 'UTC').total).toBe(roundedCents(forJobs));
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test("a client's blank term follows the agency, and its 0 turns the term off", () => {
  const agency = { minimumMinutes: 120, cancellationHours: 24 };
  expect(termsFor(agency, { minimumMinutes: 0, cancellationHours: null })).toEqual({
    minimumMinutes: 0,
    cancellationHours: 24,
  });
  expect(termsFor({}, {})).toBeNull();
});

test('a cancellation is late only inside the window', () => {
  const booked = job({ billingTerms: { cancellationHours: 24 } });
  expect(isLateCancellation(booked, addHours(start, -24))).toBe(false);
  expect(isLateCancellation(booked, addMinutes(start, 1 - 24 * 60))).toBe(true);
  expect(
    isLateCancellation(job({ billingTerms: { cancellationHours: 0 } }), addHours(start, 1)),
  ).toBe(false);
});

test.each([
  [{ worked: 110 }, undefined],
  [{ worked: 121 }, 'differs'],
  [{ worked: 180 }, 'differs'],
  [{ worked: 181 }, 'far'],
  [{ worked: 2 }, 'far'],
  [{ worked: 20, noShow: true }, 'differs'],
  [{ booked: 30, worked: 61 }, 'far'],
  [{ late: 24 * 60 }, 'far'],
  [{ correctionRequest: {} }, 'far'],
])('a job with %j is flagged as %s', (fields, level) => {
  expect(timeFlag(job(fields))?.level).toBe(level);
});
