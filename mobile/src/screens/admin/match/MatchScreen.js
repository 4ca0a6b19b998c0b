// The Match sheet: every provider ranked for a job, with the reasons, to offer it or assign it.
import { useState } from 'react';
import { canBeOffered, MAX_PENDING_OFFERS } from '#domain/assignments/offers.js';
import { allows } from '#domain/assignments/states.js';
import { countOf, joinWords } from '#domain/words.js';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Loaded from '../../../components/common/Loaded';
import PagedList from '../../../components/common/PagedList';
import Text from '../../../components/common/Text';
import SearchBox from '../../../components/forms/SearchBox';
import MatchCard from '../../../components/match/MatchCard';
import { useAssignment, useJobAction } from '../../../hooks/useAssignments';
import { useNow } from '../../../hooks/useNow';
import { useMatches } from '../../../hooks/useOffers';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useSession } from '../../../hooks/useSession';
import { toast } from '../../../services/toast';
import { confirm } from '../../../store/questionStore';
import Slot from '../../common/Slot';
import InviteButton from '../providers/InviteButton';
import MatchHeader from './MatchHeader';

const FIX_LABELS = { credential: 'Review the credential', assignment: 'Open the clashing job' };

const confirmUnavailable = (chosen) => {
  const names = chosen
    .filter(({ availability }) => availability === 'unavailable')
    .map(({ name }) => name);
  return (
    !names.length ||
    confirm({
      title: 'Offer anyway?',
      message: `Marked unavailable at this time: ${joinWords(names)}.`,
      yes: 'Offer anyway',
      tone: 'info',
    })
  );
};

const confirmAssigning = (job, { name, warnings }) =>
  confirm({
    title: `Assign to ${name}?`,
    message:
      [...warnings, `${job.title} becomes theirs at once, without an offer`].join('. ') + '.',
    yes: 'Assign',
    tone: 'info',
  });

const Sheet = ({ job, navigation }) => {
  const { timeZone } = useSession();
  const now = useNow();
  const openRecord = useOpenRecord();
  const [search, setSearch] = useState('');
  const [dates, setDates] = useState(job.seriesId ? 'later' : 'this');
  const [chosen, setChosen] = useState([]);
  const offerable = canBeOffered(job, now);
  const matches = useMatches(job.id, { search, dates: offerable ? dates : 'this' });
  const { eligibleCount, dateCount } = matches.data?.pages[0] ?? {};

  const onDone = navigation.goBack;
  const offers = useJobAction(job.id, 'offers', { success: 'Offers sent', onSuccess: onDone });
  const assign = useJobAction(job.id, 'reassign', {
    success: ({ providerName }) => `Assigned to ${providerName}`,
    onSuccess: onDone,
  });

  const isChosen = ({ providerId }) => chosen.some((other) => other.providerId === providerId);
  const tick = (match) => {
    if (isChosen(match))
      setChosen(chosen.filter(({ providerId }) => providerId !== match.providerId));
    else if (chosen.length < MAX_PENDING_OFFERS) setChosen([...chosen, match]);
    else toast(`A job can be offered to ${MAX_PENDING_OFFERS} at once`, { tone: 'warning' });
  };
  const send = async () => {
    if (await confirmUnavailable(chosen))
      offers.run({ providerIds: chosen.map(({ providerId }) => providerId), dates });
  };

  const renderMatch = (match) => {
    const { providerId, eligible, checks, offer } = match;
    const passesThisDate = checks.every(({ passed }) => passed);
    const canTick = isChosen(match) || (offerable && eligible && offer?.status !== 'pending');
    return (
      <MatchCard
        {...{ match, dateCount, timeZone }}
        ticked={isChosen(match)}
        onTick={canTick && (() => tick(match))}
      >
        {passesThisDate && allows(job, 'reassign') && providerId !== job.providerId && (
          <Button
            small
            variant={offerable ? 'outline' : 'solid'}
            label={job.seriesId ? 'Assign this date' : 'Assign'}
            write={assign}
            onPress={async () => (await confirmAssigning(job, match)) && assign.run({ providerId })}
          />
        )}
        {checks
          .filter(({ fix }) => fix)
          .map(({ fix }, index) => (
            <Button
              key={index}
              small
              variant="outline"
              label={FIX_LABELS[fix.kind]}
              onPress={() => openRecord(fix)}
            />
          ))}
        <Button
          small
          variant="plain"
          label="Profile"
          onPress={() => navigation.navigate('Provider', { id: providerId })}
        />
      </MatchCard>
    );
  };

  return (
    <PagedList
      list={matches}
      width="form"
      keyOf={({ providerId }) => providerId}
      renderItem={renderMatch}
      header={
        <>
          <MatchHeader
            {...{ job, now, offerable, eligibleCount, dates, onDone }}
            onDates={setDates}
          />
          {!search && eligibleCount != null && (
            <Slot name="matchHelp" {...{ job, eligibleCount }} />
          )}
          <SearchBox label="Search providers" onSearch={setSearch} />
          {eligibleCount != null && (
            <Text variant="label" muted aria-live="polite">
              {eligibleCount
                ? `${countOf(eligibleCount, 'eligible provider')}, best first`
                : 'Nobody is eligible. The nearest misses come first.'}
            </Text>
          )}
        </>
      }
      empty={
        search ? (
          <EmptyState emoji="🔍" title="Nobody matches" message="Check the spelling of the name." />
        ) : (
          <EmptyState
            emoji="👥"
            title="No providers yet"
            message="Invite one, and they appear here once they join."
          >
            <InviteButton />
          </EmptyState>
        )
      }
      footer={
        offerable &&
        chosen.length > 0 && (
          <Button
            main
            label={`Send ${countOf(chosen.length, 'offer')}`}
            write={offers}
            onPress={send}
          />
        )
      }
    />
  );
};

const MatchScreen = ({ navigation, route }) => (
  <Loaded query={useAssignment(route.params.id)}>
    {(job) => <Sheet {...{ job, navigation }} />}
  </Loaded>
);

export default MatchScreen;
