// The jobs that need a dispatcher, each with its next action.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { allows } from '#domain/assignments/states.js';
import { groupBy } from '#domain/records.js';
import { formatSpan } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Disclosure from '../../../components/common/Disclosure';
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

const nextAction = (kind, job) =>
  NEXT_ACTIONS[kind].screen === 'Match' && !allows(job, 'reassign')
    ? { ...CONTACT, tone: NEXT_ACTIONS[kind].tone }
    : NEXT_ACTIONS[kind];

// One lapsed credential or one declined series would otherwise fill the card.
const causeOf = ({ kind, message, assignment: { id, providerId, seriesId, teamId } }) =>
  [kind, providerId ? providerId + message : (seriesId ?? teamId ?? id)].join();

const Concern = ({ concern: { kind, message, assignment: job } }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const { label, screen, dialog, tone } = nextAction(kind, job);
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

const Cause = ({ concerns }) => {
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="xs">
      {(open ? concerns : concerns.slice(0, 1)).map((concern) => (
        <Concern key={concern.assignmentId} concern={concern} />
      ))}
      {concerns.length > 1 && (
        <Disclosure
          label={`${countOf(concerns.length - 1, 'more job')} like this`}
          open={open}
          onChange={setOpen}
        />
      )}
    </Stack>
  );
};

const AttentionCard = () => {
  const list = useAttention();
  const [showsAll, setShowsAll] = useState(false);
  const firstShown = useWide() ? 6 : 3;
  const causes = [
    ...groupBy(
      list.items.map((concern) => ({ ...concern, cause: causeOf(concern) })),
      'cause',
    ),
  ];
  const shown = showsAll ? causes : causes.slice(0, firstShown);
  const hidden = causes.length - shown.length;
  return (
    <Card title="Needs attention" emoji="🚨">
      <Loaded query={list}>
        {() => (
          <Stack gap="sm">
            {shown.map(([cause, concerns]) => (
              <Cause key={cause} concerns={concerns} />
            ))}
            {!shown.length && <Text muted>Nothing needs you right now.</Text>}
            {hidden > 0 && (
              <Button
                variant="plain"
                label={`Show ${hidden}${list.hasNextPage ? '+' : ''} more`}
                onPress={() => setShowsAll(true)}
              />
            )}
            {!hidden && <ShowMore list={list} />}
          </Stack>
        )}
      </Loaded>
    </Card>
  );
};

export default AttentionCard;
