// What a plan does not fill: pins that could not stand, jobs left over with why, and jobs dropped.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import { useSession } from '../../../hooks/useSession';

const SHOWN_AT_ONCE = 10;

const Leftovers = ({ review: { leftOver, droppedJobs, putBack, start }, refusedPins, onOpen }) => {
  const { timeZone } = useSession();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const rowOf = (job) => ({
    flat: true,
    title: `${job.reference} ${job.title}`,
    lines: [formatSpan(job, timeZone)],
  });
  return (
    <>
      {refusedPins.map(({ assignmentId, reference, reason }) => (
        <Notice
          alert
          key={assignmentId}
          tone="warning"
          title={`${reference} lost its pin`}
          message={`${reason}.`}
        />
      ))}
      {leftOver.length > 0 && (
        <Card title={`Left over (${leftOver.length})`}>
          {leftOver.slice(0, shown).map((job) => (
            <ListRow key={job.id} {...rowOf(job)} onPress={() => onOpen(job)}>
              <Text variant="small">{job.reason}</Text>
              <Text variant="label" tone="info">
                {job.remedy}
              </Text>
            </ListRow>
          ))}
          {leftOver.length > shown && (
            <Button
              variant="plain"
              label="Show more"
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
        </Card>
      )}
      {droppedJobs.length > 0 && (
        <Card title={`Dropped (${droppedJobs.length})`}>
          {droppedJobs.map((job) => (
            <ListRow key={job.id} {...rowOf(job)}>
              <Button
                variant="plain"
                style={styles.putBack}
                label="Put back"
                aria-label={`Put back ${job.reference}`}
                write={start}
                onPress={() => putBack(job)}
              />
            </ListRow>
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({ putBack: { alignSelf: 'flex-start' } });

export default Leftovers;
