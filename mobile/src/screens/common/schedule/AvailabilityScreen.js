// When a provider can work: their own screen, or with an `id` an admin's for someone who phones in.
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import UsualWeek from '../../../components/schedule/UsualWeek';
import { useAvailability } from '../../../hooks/useAvailability';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useSession } from '../../../hooks/useSession';
import { BlockDialog, WeeklyHoursDialog } from './BlockDialogs';
import CopyDayDialog from './CopyDayDialog';
import ExceptionsCard from './ExceptionsCard';
import TodayCard from './TodayCard';

const WORKING_WEEK = [1, 2, 3, 4, 5];

const Clashes = ({ jobs }) => {
  const { timeZone, isAdmin } = useSession();
  const openRecord = useOpenRecord();
  const advice = isAdmin ? 'Reassign it if they cannot go.' : 'Return it if you cannot go.';
  return jobs.map((job) => (
    <Notice
      key={job.id}
      alert
      tone="warning"
      title="Time off overlaps a booked job"
      message={`${job.title}, ${formatSpan(job, timeZone)}, is still booked. ${advice}`}
    >
      <Button
        small
        variant="outline"
        label={`Open ${job.reference}`}
        onPress={() => openRecord({ kind: 'assignment', id: job.id })}
      />
    </Notice>
  ));
};

const UsualWeekCard = ({ providerId, blocks }) => {
  const [dialog, setDialog] = useState({});
  const shared = { providerId, onClose: () => setDialog({}) };
  const isEmpty = blocks.every(({ date }) => date);
  return (
    <Card
      title="Usual week"
      emoji="🔁"
      aside={
        <Button
          small
          label="Add hours"
          onPress={() => setDialog({ weekdays: isEmpty ? WORKING_WEEK : [] })}
        />
      }
    >
      {isEmpty ? (
        <Text muted>
          No weekly hours yet. Those whose hours cover a job are suggested for it first.
        </Text>
      ) : (
        <UsualWeek
          blocks={blocks}
          onAdd={(weekday) => setDialog({ weekdays: [weekday] })}
          onEdit={(block) => setDialog({ block })}
          onCopy={(from) => setDialog({ from })}
        />
      )}
      {dialog.weekdays && <WeeklyHoursDialog {...shared} weekdays={dialog.weekdays} />}
      {dialog.block && <BlockDialog {...shared} block={dialog.block} />}
      {dialog.from != null && <CopyDayDialog {...shared} from={dialog.from} />}
    </Card>
  );
};

const AvailabilityScreen = () => {
  const { params } = useRoute();
  const providerId = useSession().isAdmin ? params?.id : undefined;
  const availability = useAvailability(providerId);
  return (
    <Page onRefresh={availability.refetch}>
      <Loaded query={availability}>
        {({ items: blocks, clashes }) => (
          <>
            <Clashes jobs={clashes} />
            <Columns min={380}>
              <Stack>
                <TodayCard providerId={providerId} />
                <ExceptionsCard {...{ providerId, blocks }} />
              </Stack>
              <UsualWeekCard {...{ providerId, blocks }} />
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
};

export default AvailabilityScreen;
