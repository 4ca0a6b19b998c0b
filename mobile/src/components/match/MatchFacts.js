// Why a provider does or does not suit a job: a line per rule, then what ranks them.
import { formatKm } from '#domain/geo/distance.js';
import { localDate } from '#domain/time/calendar.js';
import { formatDay, formatDuration, formatHours } from '#domain/time/format.js';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import Text from '../common/Text';

const AVAILABILITY = {
  covered: { label: 'Available', tone: 'success' },
  unstated: { label: 'Availability not stated' },
  unavailable: { label: 'Marked unavailable', tone: 'danger' },
};

const tagsOf = (match, dateCount) =>
  [
    dateCount > 1 && { label: `Can take ${match.datesFree} of ${dateCount} dates`, tone: 'info' },
    AVAILABILITY[match.availability],
    match.preferredBy && { label: `Preferred by the ${match.preferredBy}`, tone: 'success' },
    match.continuity && { label: `Has worked with this ${match.continuity}`, tone: 'success' },
    match.distanceKm != null && { label: `${formatKm(match.distanceKm)} from home` },
    {
      label: match.weekMinutes
        ? `${formatDuration(match.weekMinutes)} that week`
        : 'No jobs that week',
    },
    match.isStaff && { label: 'Staff' },
    match.rating && { label: `Rated ${match.rating} of 5` },
  ].filter(Boolean);

const legWords = (side, leg, timeZone) =>
  leg &&
  `${side}: ${leg.reference ?? 'busy elsewhere'}, ${formatHours(leg, timeZone)}. ${formatDuration(leg.gapMinutes)} between` +
    (leg.travelMinutes ? `, about ${formatDuration(leg.travelMinutes)} to travel` : '');

const Check = ({ passed, text }) => (
  <Row gap="xs" align="flex-start" style={{ maxWidth: '100%', marginRight: theme.space.sm }}>
    <Text
      variant="label"
      tone={passed ? 'success' : 'danger'}
      role="img"
      aria-label={passed ? 'Passes:' : 'Fails:'}
      style={{ flexShrink: 0 }}
    >
      {passed ? '✓' : '✕'}
    </Text>
    <Text variant={passed ? 'small' : 'label'} muted tone={passed ? undefined : 'danger'}>
      {text}
    </Text>
  </Row>
);

const MatchFacts = ({ match, dateCount, timeZone }) => (
  <Stack gap="sm">
    <Row wrap gap="xs">
      {[...match.checks]
        .sort((a, b) => a.passed - b.passed)
        .map((check, index) => (
          <Check key={index} {...check} />
        ))}
    </Row>
    <Row wrap gap="xs">
      {tagsOf(match, dateCount).map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
    {[
      legWords('Before', match.before, timeZone),
      legWords('After', match.after, timeZone),
      ...(match.missedDates ?? []).map(
        ({ start, reason }) => `Not ${formatDay(localDate(start, timeZone))}: ${reason}`,
      ),
    ]
      .filter(Boolean)
      .map((words) => (
        <Text key={words} variant="small" muted>
          {words}
        </Text>
      ))}
    {match.warnings.map((warning) => (
      <Row key={warning} gap="xs" align="flex-start">
        <Emoji size={14}>⚠️</Emoji>
        <Text variant="label" tone="warning">
          {warning}
        </Text>
      </Row>
    ))}
  </Stack>
);

export default MatchFacts;
