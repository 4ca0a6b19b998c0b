// The provider's home: their offers, the jobs ahead, those behind, and a calendar.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { formatSpan } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';
import JobCard from '../../../components/cards/JobCard';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import ListRow from '../../../components/common/ListRow';
import Page from '../../../components/common/Page';
import PagedList from '../../../components/common/PagedList';
import Pill from '../../../components/common/Pill';
import SplitView from '../../../components/common/SplitView';
import { useOwnJobs } from '../../../hooks/useAssignments';
import { useNow } from '../../../hooks/useNow';
import { useMarkSeen, useOwnOffers } from '../../../hooks/useOffers';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { groupOffers, whyLost } from '../../../utils/offerGroups';
import Slot from '../../common/Slot';
import NoOffers from './NoOffers';
import OfferCard from './OfferCard';
import ProviderJob from './ProviderJob';

const countOpen = (groups) => groups.filter(({ isOpen }) => isOpen).length;

export const useOpenOfferCount = () => countOpen(groupOffers(useOwnOffers().items, useNow()));

const LostOffer = ({ offers: [offer, ...others] }) => (
  <ListRow
    emoji="📭"
    title={whyLost(offer)}
    aside={<Pill status={offer.status} />}
    lines={[
      `${offer.assignment.reference} · ${formatSpan(offer.assignment, useSession().timeZone)}`,
      others.length > 0 && `And ${countOf(others.length, 'more offer')}`,
    ]}
  />
);

const Offers = ({ list, groups, header }) => {
  useMarkSeen(useIsFocused() ? list.items : []);
  return (
    <PagedList
      {...{ list, header }}
      width="form"
      items={groups}
      renderItem={({ id, isOpen, offers }) =>
        isOpen ? <OfferCard key={id} offers={offers} /> : <LostOffer offers={offers} />
      }
      empty={<NoOffers />}
    />
  );
};

const EMPTY = {
  upcoming: (
    <EmptyState emoji="📅" title="Nothing booked" message="The jobs that you accept appear here." />
  ),
  past: <EmptyState emoji="🗂️" title="No past jobs" message="Finished jobs appear here." />,
};

const Jobs = ({ when, header }) => {
  const { timeZone } = useSession();
  const selection = useSelection('Assignment');
  return (
    <SplitView
      selection={selection}
      detail={(id) => <ProviderJob id={id} />}
      emoji="📋"
      prompt="Choose a job to see it here"
    >
      <PagedList
        list={useOwnJobs(when)}
        header={header}
        empty={EMPTY[when]}
        renderItem={(job) => (
          <JobCard
            {...{ job, timeZone }}
            selected={job.id === selection.selectedId}
            onPress={() => selection.open(job.id)}
          />
        )}
      />
    </SplitView>
  );
};

const MyScheduleScreen = ({ navigation, route }) => {
  const offers = useOwnOffers();
  const groups = groupOffers(offers.items, useNow());
  const upcoming = useOwnJobs('upcoming');
  // Loaded now, so that it is there offline.
  useOwnJobs('past');

  // It opens on the jobs ahead when no offer waits, and then stays where it is.
  const [opening, setOpening] = useState();
  if (!opening && offers.data && upcoming.data)
    setOpening(!countOpen(groups) && upcoming.items.length ? 'upcoming' : 'offers');

  const tabs = [
    { value: 'offers', label: 'Offers', count: countOpen(groups) || null },
    { value: 'upcoming', label: 'Upcoming', count: upcoming.items.length || null },
    { value: 'past', label: 'Past' },
    { value: 'calendar', label: 'Calendar' },
  ];
  const tab = tabs.find(({ value }) => value === route.params?.tab)?.value ?? opening ?? 'offers';
  const header = <Slot name="scheduleAlerts" />;

  return (
    <>
      <FilterTabs
        label="My schedule"
        tabs={tabs}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value, selected: undefined })}
      />
      {tab === 'offers' && <Offers list={offers} {...{ groups, header }} />}
      {tab in EMPTY && <Jobs key={tab} when={tab} header={header} />}
      {tab === 'calendar' && (
        <Page width="form">
          <Slot name="myCalendar" />
        </Page>
      )}
    </>
  );
};

export default MyScheduleScreen;
