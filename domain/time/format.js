// The one place that turns times into words.
import moment from 'moment-timezone';
import { localDate, localTime } from './calendar.js';
import { toMs } from './instants.js';

export const WEEKDAY_NAMES = moment.weekdays();

export const formatDate = (date) => moment.utc(date).format('D MMM YYYY');
export const formatDay = (date) => moment.utc(toMs(date)).format('ddd D MMM');
export const formatTime = localTime;
export const formatZone = (instant, timeZone) => moment.tz.zone(timeZone).abbr(toMs(instant));
export const formatInstant = (instant, timeZone) =>
  moment.tz(instant, timeZone).format('ddd D MMM, HH:mm z');

/** "09:00–10:30" */
export const formatHours = ({ start, end }, timeZone) =>
  `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;

/** "Tue 12 Jan, 09:00–10:30 EST", or both ends in full across midnight or a clock change. */
export const formatSpan = (span, timeZone) => {
  const day = localDate(span.start, timeZone);
  const zone = formatZone(span.start, timeZone);
  return day === localDate(span.end, timeZone) && zone === formatZone(span.end, timeZone)
    ? `${formatDay(day)}, ${formatHours(span, timeZone)} ${zone}`
    : `${formatInstant(span.start, timeZone)} – ${formatInstant(span.end, timeZone)}`;
};

export const formatDuration = (minutes) => {
  const whole = Math.round(minutes);
  const [hours, rest] = [Math.floor(whole / 60), whole % 60];
  if (!hours) return `${rest} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
};
