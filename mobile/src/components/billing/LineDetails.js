// One line of an invoice or bill: what it is for, booked beside actual time, and its arithmetic.
import { formatQuantity, isExtra, LINE_LABELS } from '#domain/billing/lines.js';
import { isFar } from '#domain/billing/timeFlags.js';
import { formatFigure } from '#domain/money/amounts.js';
import { localDate } from '#domain/time/calendar.js';
import { formatHours, formatInstant, formatSpan } from '#domain/time/format.js';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import Text from '../common/Text';

const actualTime = ({ start, checkInAt, checkOutAt }, timeZone) => {
  const day = localDate(start, timeZone);
  const isSameDay = [checkInAt, checkOutAt].every((at) => localDate(at, timeZone) === day);
  return (isSameDay ? formatHours : formatSpan)({ start: checkInAt, end: checkOutAt }, timeZone);
};

/** The muted lines under a line's description. `reference` is that of the job an extra line names. */
export const notesOf = (line, timeZone, reference) => {
  const { kind, job } = line;
  const join = (...parts) => parts.filter(Boolean).join(' · ');
  if (isExtra(line)) return [join(LINE_LABELS[kind], reference)];
  if (kind === 'minimum') return [job.reference];
  return [
    join(job.reference, job.clientReference ?? job.clientName, job.noShow && 'No-show'),
    `Booked ${formatSpan(job, timeZone)}`,
    kind === 'service'
      ? `Actual ${actualTime(job, timeZone)}`
      : `Cancelled ${formatInstant(job.cancelledAt, timeZone)}`,
  ];
};

const LineDetails = ({ line, timeZone, reference }) => (
  <Stack gap="xs">
    <Row spread align="flex-start">
      <Text variant="strong">{line.description}</Text>
      <Text variant="strong" style={{ flexShrink: 0 }}>
        {formatFigure(line.amount)}
      </Text>
    </Row>
    <Row wrap spread align="flex-end">
      <Text variant="small" muted>
        {notesOf(line, timeZone, reference).join('\n')}
      </Text>
      <Row gap="xs" style={{ marginLeft: 'auto' }}>
        <Text variant="small">{formatQuantity(line)}</Text>
        <Text variant="small" muted>
          × {formatFigure(line.unitPrice)}
        </Text>
      </Row>
    </Row>
    {line.flag && (
      <Row>
        <Tag
          emoji={isFar(line.flag) ? '⚠️' : '⏱️'}
          tone={isFar(line.flag) ? 'danger' : 'warning'}
          label={line.flag.message}
        />
      </Row>
    )}
  </Stack>
);

export default LineDetails;
