// A job in an agenda. `dated` adds the day, for a list of several.
import { StyleSheet } from 'react-native';
import { lastLocalDay, localDate } from '#domain/time/calendar.js';
import { formatHours, formatSpan } from '#domain/time/format.js';
import theme from '../../utils/theme';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { lookOf, spokenJob, troubleWith } from './jobLook';

const JobLine = ({ job, timeZone, dated, onPress }) => {
  const isOneDay = localDate(job.start, timeZone) === lastLocalDay(job, timeZone);
  const trouble = job.status !== 'completed' && troubleWith(job);
  return (
    <Touchable
      aria-label={spokenJob(job, timeZone)}
      onPress={() => onPress(job)}
      style={[styles.line, { borderLeftColor: lookOf(job).box.borderColor }]}
    >
      <Row spread wrap>
        <Text variant="label">
          {(isOneDay && !dated ? formatHours : formatSpan)(job, timeZone)}
        </Text>
        <Pill status={job.status} />
      </Row>
      <Text>
        {job.urgent && 'Urgent: '}
        {job.title}
      </Text>
      <Text variant="small" muted>
        {[job.languagePair, job.clientName, job.note].filter(Boolean).join(' · ')}
      </Text>
      {Boolean(trouble) && (
        <Text variant="label" tone="danger">
          {trouble}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    padding: theme.space.sm,
    borderLeftWidth: 4,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.page,
  },
});

export default JobLine;
