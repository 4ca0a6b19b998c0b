// One line of an invoice or bill: what it is for, booked beside actual time, and its arithmetic.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatQuantity, isExtra, LINE_LABELS } from '#domain/billing/lines.js';
import { isFar } from '#domain/billing/timeFlags.js';
import { formatFigure } from '#domain/money/amounts.js';
import { localDate } from '#domain/time/calendar.js';
import { formatHours, formatInstant, formatSpan } from '#domain/time/format.js';
import { roomFor } from '../../utils/textSize';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import Text from '../common/Text';

const actualTime = ({ start, checkInAt, checkOutAt }, timeZone) => {
  const day = localDate(start, timeZone);
  const isSameDay = [checkInAt, checkOutAt].every((at) => localDate(at, timeZone) === day);
  return (isSameDay ? formatHours : formatSpan)({ start: checkInAt, end: checkOutAt }, timeZone);
};

const sourceOf = (line, reference) => {
  const { job } = line;
  const parts = isExtra(line)
    ? [LINE_LABELS[line.kind], reference]
    : [job.reference, job.clientReference ?? job.clientName, job.noShow && 'No-show'];
  return parts.filter(Boolean).join(' · ');
};

const timesOf = ({ kind, job }, timeZone) =>
  `Booked ${formatSpan(job, timeZone)}\n` +
  (kind === 'service'
    ? `Actual ${actualTime(job, timeZone)}`
    : `Cancelled ${formatInstant(job.cancelledAt, timeZone)}`);

/** `reference` is that of the job which an extra line names. */
const LineDetails = ({ line, timeZone, reference }) => (
  <Stack gap="xs">
    <Row spread align="flex-start">
      <Text variant="strong">{line.description}</Text>
      <Text variant="strong" style={{ flexShrink: 0 }}>
        {formatFigure(line.amount)}
      </Text>
    </Row>
    <Row spread wrap align="flex-start" gap="xs">
      <Text variant="small" muted style={styles.source}>
        {sourceOf(line, reference)}
      </Text>
      <Row gap="xs">
        <Text variant="small">{formatQuantity(line)}</Text>
        <Text variant="small" muted>
          × {formatFigure(line.unitPrice)}
        </Text>
      </Row>
    </Row>
    {['service', 'cancellation'].includes(line.kind) && (
      <Text variant="small" muted>
        {timesOf(line, timeZone)}
      </Text>
    )}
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

const styles = StyleSheet.create({ source: { flexGrow: 1, flexBasis: roomFor(150) } });

// The editor redraws hundreds of these at each tick.
export default memo(LineDetails);
