// The jobs that need a dispatcher, each with its next action.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import ShowMore from '../../../components/common/ShowMore';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useAttention } from '../../../hooks/useAssignments';
import { useSession } from '../../../hooks/useSession';
import { seatOf } from '../../../utils/jobWords';
import { useWide } from '../../../utils/useWide';

const MATCH = { label: 'Match', screen: 'Match', tone: 'warning' };
const SET_TIMES = { label: 'Set times', screen: 'Assignment', dialog: 'times', tone: 'warning' };
const CONTACT = { label: 'Contact', screen: 'Provider', tone: 'warning' };
const NEXT_ACTIONS = {
  'late-check-in': { ...CONTACT, tone: 'danger' },
  'at-risk': { label: 'Reassign', screen: 'Match', tone: 'danger' },
  returned: MATCH,
  'everyone-declined': MATCH,
  'nobody-left': MATCH,
  unfilled: MATCH,
  'time-off': { label: 'Reassign', screen: 'Match', tone: 'warning' },
  unacknowledged: CONTACT,
  'correction-requested': { label: 'Review', screen: 'Assignment', tone: 'info' },
  'overdue-check-out': SET_TIMES,
  'never-checked-in': SET_TIMES,
};

const Concern = ({ concern: { kind, message, assignment: job } }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const { label, screen, dialog, tone } = NEXT_ACTIONS[kind];
  const title = job.teamId ? `${job.title}, ${seatOf(job)}` : job.title;
  const act = () =>
    navigation.navigate(screen, { id: screen === 'Provider' ? job.providerId : job.id, dialog });
  return (
    <Notice
      tone={tone}
      title={message}
      message={`${[title, job.providerName].filter(Boolean).join(' · ')}\n${formatSpan(job, timeZone)}`}
      onOpen={() => navigation.navigate('Assignment', { id: job.id })}
    >
      <Button
        small
        variant="outline"
        label={label}
        aria-label={`${label}: ${title}`}
        onPress={act}
      />
    </Notice>
  );
};

const AttentionCard = () => {
  const list = useAttention();
  const [showsAll, setShowsAll] = useState(false);
  const firstShown = useWide() ? 6 : 3;
  const shown = showsAll ? list.items : list.items.slice(0, firstShown);
  const hidden = list.items.length - shown.length;
  return (
    <Card title="Needs attention" emoji="🚨">
      <Loaded query={list}>
        {() => (
          <Stack gap="sm">
            {shown.map((concern) => (
              <Concern key={concern.kind + concern.assignmentId} concern={concern} />
            ))}
            {!shown.length && <Text muted>Nothing needs you right now.</Text>}
            {hidden > 0 && (
              <Button
                variant="plain"
                label={`Show ${hidden}${list.hasNextPage ? '+' : ''} more`}
                onPress={() => setShowsAll(true)}
              />
            )}
            {showsAll && <ShowMore list={list} />}
          </Stack>
        )}
      </Loaded>
    </Card>
  );
};

export default AttentionCard;
