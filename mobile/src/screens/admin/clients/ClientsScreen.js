// The agency's clients, and the lists kept for its consumers.
import { useState } from 'react';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import SplitView from '../../../components/common/SplitView';
import SearchBox from '../../../components/forms/SearchBox';
import { useClients, useListEntries } from '../../../hooks/useClients';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { hourly } from '../../../utils/jobWords';
import { optionsFrom } from '../../../utils/options';
import ClientDetail from './ClientDetail';
import ClientDialog from './ClientDialog';
import ListEntryDialog from './ListEntryDialog';
import ListEntryRow from './ListEntryRow';

const TABS = optionsFrom({ clients: 'Clients', consumers: 'Consumer lists' });

const NO_MATCH = <EmptyState emoji="🔍" title="Nothing matches" message="Check the spelling." />;

const Clients = ({ header, search, adding, onAdded }) => {
  const { currency } = useSession();
  const selection = useSelection('Client');
  const summary = ({ sites, billRate }) =>
    [countOf(sites.length, 'site'), hourly(billRate, currency)].filter(Boolean).join(' · ');
  return (
    <SplitView
      selection={selection}
      detail={(id) => <ClientDetail id={id} />}
      emoji="🏛️"
      prompt="Choose a client to see its sites, rates and lists"
    >
      <PagedList
        list={useClients({ search })}
        header={header}
        renderItem={(client) => (
          <ListRow
            emoji="🏛️"
            title={client.name}
            lines={[summary(client)]}
            selected={client.id === selection.selectedId}
            onPress={() => selection.open(client.id)}
          />
        )}
        empty={
          search ? (
            NO_MATCH
          ) : (
            <EmptyState
              emoji="🏛️"
              title="No clients yet"
              message="Add one with its sites and rates, and its jobs take a few taps to book."
            />
          )
        }
      />
      {adding && <ClientDialog onClose={onAdded} onSaved={({ id }) => selection.open(id)} />}
    </SplitView>
  );
};

const Consumers = ({ header, search, adding, onAdded }) => (
  <>
    <PagedList
      list={useListEntries({ owner: 'consumer', search })}
      width="form"
      header={header}
      renderItem={(entry) => (
        <Card>
          <ListEntryRow
            entry={entry}
            title={entry.providerName}
            owner={entry.consumerName}
            divided={false}
          />
        </Card>
      )}
      empty={
        search ? (
          NO_MATCH
        ) : (
          <EmptyState
            emoji="⭐"
            title="No consumer lists yet"
            message="When a consumer asks for a provider, or refuses one, add it here. Providers never see these lists."
          />
        )
      }
    />
    {adding && <ListEntryDialog onClose={onAdded} />}
  </>
);

const VIEWS = {
  clients: { List: Clients, addLabel: 'Add client' },
  consumers: { List: Consumers, addLabel: 'Add to a list' },
};

const ClientsScreen = () => {
  const [tab, setTab] = useState('clients');
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { List, addLabel } = VIEWS[tab];
  const header = (
    <SearchBox label={`Search ${tab}`} initial={search} onSearch={setSearch}>
      <Button label={addLabel} onPress={() => setAdding(true)} />
    </SearchBox>
  );
  return (
    <>
      <FilterTabs label="Show" tabs={TABS} value={tab} onChange={setTab} />
      <List {...{ header, search, adding }} onAdded={() => setAdding(false)} />
    </>
  );
};

export default ClientsScreen;
