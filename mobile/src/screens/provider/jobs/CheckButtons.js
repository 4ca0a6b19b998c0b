// Check in, then check out.
import { canCheckIn, checkInOpensAt } from '#domain/assignments/holding.js';
import { allows } from '#domain/assignments/states.js';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useJobAction } from '../../../hooks/useAssignments';
import { useNow } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';

const NO_SHOW = {
  title: 'Check out as a no-show?',
  message: 'This records that the consumer did not show, and ends the job now.',
  yes: 'Check out',
  tone: 'info',
};

const CheckButtons = ({ job }) => {
  const { timeZone } = useSession();
  const isOpen = canCheckIn(job, useNow());
  const checkIn = useJobAction(job.id, 'check-in', { success: 'Checked in' });
  const checkOut = useJobAction(job.id, 'check-out', { success: 'Checked out' });

  if (allows(job, 'checkOut')) {
    return (
      <Stack gap="xs">
        <Button main label="Check out" write={checkOut} onPress={checkOut.run} />
        <Button
          variant="plain"
          label="The consumer did not show"
          disabled={checkOut.offline}
          onPress={async () => (await confirm(NO_SHOW)) && checkOut.run({ noShow: true })}
        />
      </Stack>
    );
  }
  return (
    allows(job, 'checkIn') && (
      <Stack gap="xs">
        <Button
          main
          tone="success"
          label="Check in"
          disabled={!isOpen}
          write={checkIn}
          onPress={checkIn.run}
        />
        {!isOpen && (
          <Text variant="small" muted center>
            Check-in opens {formatInstant(checkInOpensAt(job), timeZone)}
          </Text>
        )}
      </Stack>
    )
  );
};

export default CheckButtons;
