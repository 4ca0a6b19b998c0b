import { scrubReport } from './crashReport.js';

const NAME = 'Sample Provider';
const messageSentFor = (value) =>
  scrubReport({ exception: { values: [{ type: 'TypeError', value }] } }).exception.values[0].value;

test('only the error and its stack are kept', () => {
  const frame = { function: 'open', lineno: 3, filename: `/app/?search=${NAME}`, vars: { NAME } };
  const report = scrubReport({
    event_id: '1',
    user: { username: NAME },
    request: { url: `/app/?search=${NAME}` },
    breadcrumbs: [{ message: NAME }],
    extra: { NAME },
    exception: {
      values: [
        { type: NAME, value: NAME, mechanism: { data: { NAME } }, stacktrace: { frames: [frame] } },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toContain(NAME);
  expect(report.exception.values[0].stacktrace.frames).toEqual([
    { function: 'open', lineno: 3, filename: '/app/' },
  ]);
  expect(scrubReport({ message: NAME })).toBeNull();
});

test.each([
  ["Cannot read property 'start' of undefined", "Cannot read property 'start' of undefined"],
  ['job.save is not a function', 'job.save is not a function'],
  [`Cannot read properties of null (reading '${NAME}')`, 'Cannot read properties of null'],
  [`Minified React error #31; args[]=${NAME}`, 'Minified React error #31'],
  [`${NAME} holds this job`, 'Message withheld'],
])('%s is sent as %s', (thrown, sent) => {
  expect(messageSentFor(thrown)).toBe(sent);
});
