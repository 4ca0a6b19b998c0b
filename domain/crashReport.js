// What a crash report may hold. Anything not named here stays on the device.
import { pick } from './records.js';

const EVENT_FIELDS = ['event_id', 'timestamp', 'platform', 'level', 'release', 'sdk', 'debug_meta'];
const FRAME_FIELDS = ['function', 'lineno', 'colno', 'in_app'];

// No pattern can find a name in free text, so only the engines' and React's own wordings are kept.
const NAME_IN_CODE = '[a-z_$][\\w$.?]{0,29}';
const SAFE_MESSAGE = new RegExp(
  `^(${[
    `Cannot (read|set) properties of (null|undefined)( \\(\\w+ '${NAME_IN_CODE}'\\))?`,
    `Cannot (read|set) property '${NAME_IN_CODE}' of (null|undefined)`,
    `${NAME_IN_CODE} is not (a function|a constructor|an object|defined|iterable)`,
    'Maximum (call stack size|update depth) exceeded',
    'Minified React error #\\d+',
    'Objects are not valid as a React child',
    'Invalid time value',
  ].join('|')})`,
);

const scrubFrame = (frame) => ({
  ...pick(frame, FRAME_FIELDS),
  filename: frame.filename?.replace(/[?#].*/, ''),
});

const scrubException = ({ type, value, mechanism, stacktrace }) => ({
  type: /^\w{1,40}$/.test(type) ? type : 'Error',
  value: SAFE_MESSAGE.exec(value)?.[0] ?? 'Message withheld',
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.map(scrubFrame) },
});

/** Takes a Sentry event, and gives the one to send, or null. */
export const scrubReport = (event) =>
  event.exception?.values?.length
    ? {
        ...pick(event, EVENT_FIELDS),
        exception: { values: event.exception.values.map(scrubException) },
      }
    : null;
