// One day of a calendar as a list: its bar, its hours in words, then its jobs. Children go under the title.
import { describeDay } from '#domain/schedule/days.js';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DayStrip from './DayStrip';
import JobLine from './JobLine';

/** `calendar` is in milliseconds and cut to `day`, by `calendarWithin`. */
const DayAgenda = ({
  title,
  subtitle,
  aside,
  calendar,
  day,
  now,
  timeZone,
  onOpenJob,
  children,
  ...props
}) => (
  <Stack gap="sm" role="group" aria-label={title} {...props}>
    <Row spread wrap>
      <Text variant="strong" heading={3}>
        {title}
      </Text>
      {aside}
    </Row>
    {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
    {children}
    <DayStrip {...{ calendar, day, now }} />
    <Text variant="small" muted>
      {describeDay(calendar, day, timeZone).join(' · ') || 'No hours stated'}
    </Text>
    {calendar.jobs.map(({ job }) => (
      <JobLine key={job.id} {...{ job, timeZone }} onPress={onOpenJob} />
    ))}
  </Stack>
);

export default DayAgenda;
