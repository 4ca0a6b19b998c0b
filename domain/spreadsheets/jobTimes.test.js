import fc from 'fast-check';
import { read, rowOf } from './testing/sampleRows.js';

const timesOf = (change) => {
  const { values, problems } = rowOf(change);
  return problems[0]?.message ?? `${values.start} ${values.end}`.replace(/2027-|:00\.000Z/g, '');
};

describe('dates', () => {
  test.each([
    ...['2027-01-13', '2027/1/13', '2027.01.13', '20270113', '2027-01-13 00:00:00', '46400'],
    ...['1/13/2027', '01/13/27', '13/01/2027', '13.01.2027', '13. 1. 2027', '13-01-27'],
    ...['13 January 2027', '13-Jan-27', '13JAN2027', '13th of January, 2027', 'jan. 13 2027'],
    ...['January 13th, 2027', 'Wednesday, January 13, 2027', 'Wed 1/13/27', '2027-Jan-13'],
  ])('%s', (Date) => expect(timesOf({ Date })).toBe('01-13T14:00 01-13T16:00'));

  test.each([
    ['2027-02-30', 'does not exist'],
    ['13/13/2027', 'does not exist'],
    ['13-Jan', 'a day, a month and a year'],
    ['Jan 2027', 'a day, a month and a year'],
    ['tomorrow', 'a day, a month and a year'],
    ['Monday 13 January 2027', 'names a weekday'],
    ['02/03/2027', 'could be 2 March 2027 or 3 February 2027'],
    ['02.03.2027', 'could be 2 March 2027 or 3 February 2027'],
    ['', 'has no date'],
  ])('"%s" is refused: %s', (Date, words) => expect(timesOf({ Date })).toMatch(words));

  const daysOf = (dates, options) => {
    const { rows, dateQuestion } = read(
      dates.map((Date) => ({ Date })),
      options,
    );
    return [...rows.map(({ values }) => values.start?.slice(5, 10)), dateQuestion?.line];
  };

  test('one date that can be read only one way settles the file', () => {
    expect(daysOf(['02/03/2027', '25/03/2027'])).toEqual(['03-02', '03-25', undefined]);
    expect(daysOf(['02/03/2027', '03/25/2027'])).toEqual(['02-03', '03-25', undefined]);
    expect(daysOf(['03/03/2027'])).toEqual(['03-03', undefined]);
  });

  test('dates that a spreadsheet may have half swapped are pointed out', () => {
    const noticesOf = (...dates) => read(dates.map((Date) => ({ Date }))).notices;
    expect(noticesOf('2027-03-02', '25/02/2027')).toEqual([expect.stringMatching('swapped')]);
    expect(noticesOf('2027-03-13', '25/02/2027')).toEqual([]);
  });

  test('a file that proves both orders is asked about, and held to the answer', () => {
    const dates = ['25/03/2027', '03/25/2027', '02/03/2027'];
    expect(daysOf(dates)).toEqual(['03-25', '03-25', undefined, 4]);
    expect(daysOf(dates, { dateOrder: 'day-first' })).toEqual(['03-25', undefined, '03-02', 4]);
  });
});

describe('times', () => {
  const none = undefined;
  test.each([
    [{ Start: '1:30 PM', End: '3 pm' }],
    [{ Start: '1:30p.m.', End: '03:00:00 PM' }],
    [{ Start: '13:30:00', End: '15h' }],
    [{ Start: '1330', End: '15.00' }],
    [{ Start: '１３：３０', End: none, Hours: '1', Minutes: '30' }],
    [{ Start: '13:30', End: none, Hours: '1.5', Minutes: '90' }],
    [{ Start: '13h30', End: '15' }],
    [{ Start: '0.5625', End: '0,625' }],
    [{ Start: '1:30', End: '3:00 PM' }],
    [{ Start: '1:30 PM', End: '3:00' }],
    [{ Start: '1:30 PM EST', End: '3 PM ET' }],
    [{ Start: none, End: none, Time: '1:30 - 3 pm' }],
    [{ Start: none, End: none, Time: '13:30-15:00' }],
    [{ End: none, Start: '13:30', Duration: '1,5' }],
    [{ End: none, Start: '13:30', Duration: '1:30' }],
    [{ End: none, Start: '13:30', Duration: '1 h 30 min' }],
    [{ End: none, Start: '13:30', 'Duration (min)': '90' }],
    [{ Date: none, Start: '1/13/2027 1:30 PM', End: '15:00' }],
    [{ Date: none, Start: 'Jan 13, 2027 at 1:30 PM', End: '13.01.2027, 15:00' }],
    [{ Date: none, Start: '2027-01-13T13:30', End: '2027-01-13T20:00:00.000Z' }],
    [{ Date: none, Start: '2027-01-13T10:30-08:00', End: '2027-01-13 21:00:00+0100' }],
    [{ Date: none, Start: '46400.5625', End: '46400.625' }],
    [{ Date: '2027-01-13 13:30', Start: none, End: '15:00' }],
    [{ Date: none, Start: '1/13/27', 'Start time': '13:30', End: '1/13/27', 'End time': '15:00' }],
  ])('%j', (change) => expect(timesOf(change)).toBe('01-13T18:30 01-13T20:00'));

  test.each([
    [{ Start: '12:00 AM', End: '12:30 PM' }, '01-13T05:00 01-13T17:30'],
    [{ Start: 'noon', End: '24:00' }, '01-13T17:00 01-14T05:00'],
    [{ Start: '22:00', End: '06:00' }, '01-14T03:00 01-14T11:00'],
    [{ Start: '10 PM', End: '6:00' }, '01-14T03:00 01-14T11:00'],
    [{ Start: '09:00', End: '08:00', 'End date': '2027-01-14' }, '01-13T14:00 01-14T13:00'],
    [{ Date: '2027-07-13' }, '07-13T13:00 07-13T15:00'],
    [{ Date: '2027-11-07', Start: '01:30', End: '01:30 EST' }, '11-07T05:30 11-07T06:30'],
    [{ Date: '2027-03-14', Start: '02:30' }, 'the clocks go forward'],
    [{ Start: '11:00', End: '1:00' }, 'End must be after start'],
    [{ Start: '12:30', End: '1:30' }, 'End must be after start'],
    [{ Start: '9:00 AM', End: '12:00 AM' }, 'End must be after start'],
    [{ Start: '2027-01-14 09:00' }, 'has another date'],
    [{ End: none, Hours: '1.5', Minutes: '45' }, 'does not agree'],
    [{ Start: '11:00', End: '11:00' }, 'End must be after start'],
    [{ Start: '9:00 AM PST' }, "not in the agency's time zone"],
    [{ Start: '25:00' }, 'is not a time'],
    [{ Start: '9.3' }, 'is not a time'],
    [{ Start: '0.25' }, 'is not a time'],
    [{ Start: '', Date: '2027-01-13 00:00' }, 'has no time of day'],
    [{ End: '' }, 'End is required'],
    [{ End: none, Duration: '90' }, 'could be hours or minutes'],
  ])('%j gives %s', (change, expected) => expect(timesOf(change)).toMatch(expected));

  test('"2:00" with no PM is pointed out', () =>
    expect(rowOf({ Start: '2:00', End: '3:00' }).notes).toEqual([
      expect.stringMatching('at night'),
    ]));
});

test('no cell makes a row fail other than by a problem', () => {
  const pieces = [
    '0',
    '1',
    '13',
    '99',
    '2027',
    '-',
    '/',
    '.',
    ':',
    ' ',
    'T',
    'Z',
    'pm',
    'jan',
    '+',
    'h',
    ',',
  ];
  const cell = fc
    .array(fc.constantFrom(...pieces), { maxLength: 10 })
    .map((parts) => parts.join('').trim());
  const columns = fc.constantFrom(
    'Date',
    'Start',
    'End',
    'End date',
    'Duration',
    'Due',
    'Pay rate',
  );
  fc.assert(
    fc.property(fc.dictionary(columns, cell), (change) => {
      const { outcome, values } = rowOf(change);
      return outcome === 'problem' || values.start < values.end;
    }),
    { numRuns: 1000 },
  );
});
