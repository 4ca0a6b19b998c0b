// The preferred and do-not-send lists of a client or a consumer, and those that a provider is on.
import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Loaded from '../../../components/common/Loaded';
import ShowMore from '../../../components/common/ShowMore';
import Text from '../../../components/common/Text';
import { useListEntries } from '../../../hooks/useClients';
import ListEntryDialog from './ListEntryDialog';
import ListEntryRow from './ListEntryRow';

const Entries = ({ list, titleOf }) => (
  <>
    {list.items.map((entry) => (
      <ListEntryRow key={entry.id} entry={entry} title={titleOf(entry)} />
    ))}
    <ShowMore list={list} />
  </>
);

const ListsCard = ({ title, owner }) => {
  const list = useListEntries(owner);
  const [adding, setAdding] = useState(false);
  return (
    <Card title={title} emoji="⭐">
      <Loaded query={list}>
        {() =>
          list.items.length ? (
            <Entries list={list} titleOf={({ providerName }) => providerName} />
          ) : (
            <Text muted>Nobody is preferred or barred. Providers never see these lists.</Text>
          )
        }
      </Loaded>
      <Button small variant="outline" label="Add to a list" onPress={() => setAdding(true)} />
      {adding && <ListEntryDialog owner={owner} onClose={() => setAdding(false)} />}
    </Card>
  );
};

export const ConsumerListsCard = ({ job: { consumerName } }) =>
  consumerName && (
    <ListsCard key={consumerName} title="Consumer's lists" owner={{ consumerName }} />
  );

export const ProviderListsCard = ({ provider }) => {
  const list = useListEntries({ providerId: provider.id });
  return (
    list.items.length > 0 && (
      <Card title="On these lists" emoji="⭐">
        <Entries list={list} titleOf={(entry) => entry.clientName ?? entry.consumerName} />
      </Card>
    )
  );
};

export default ListsCard;
