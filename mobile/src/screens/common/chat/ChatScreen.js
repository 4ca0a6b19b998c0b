// The threads, the latest message first.
import { useEffect, useState } from 'react';
import { localDate } from '#domain/time/calendar.js';
import { formatDate, formatTime } from '#domain/time/format.js';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import SplitView from '../../../components/common/SplitView';
import Text from '../../../components/common/Text';
import SearchBox from '../../../components/forms/SearchBox';
import { useUnsentThreadIds } from '../../../hooks/useMessages';
import { useToday } from '../../../hooks/useNow';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { useThreads } from '../../../hooks/useThreads';
import Conversation from './Conversation';

const TABS = [
  { value: '', label: 'All' },
  { value: 'true', label: 'Unread' },
];

const ChatScreen = ({ navigation }) => {
  const { user, agency, isAdmin, timeZone } = useSession();
  const today = useToday();
  const [filters, setFilters] = useState({ search: '', unread: '' });
  const list = useThreads(filters);
  const unsentIds = useUnsentThreadIds();
  const selection = useSelection('Thread');
  // A provider has only one thread to choose.
  const onlyId = !isAdmin && selection.beside && !selection.selectedId && list.items[0]?.id;
  useEffect(() => {
    if (onlyId) navigation.setParams({ selected: onlyId });
  }, [navigation, onlyId]);
  const filterBy = (name) => (value) => setFilters((old) => ({ ...old, [name]: value }));

  const whenOf = (instant) => {
    const day = localDate(instant, timeZone);
    return day === today ? formatTime(instant, timeZone) : formatDate(day);
  };

  const renderThread = ({ id, providerName, lastMessage, lastMessageAt, unread }) => (
    <ListRow
      emoji={isAdmin ? '👤' : '🏢'}
      title={isAdmin ? providerName : agency?.name}
      selected={id === selection.selectedId}
      onPress={() => selection.open(id)}
      aside={
        <Row>
          {unsentIds.includes(id) && <Pill label="Unsent message" tone="warning" />}
          {unread > 0 && <Pill label={`${unread} unread`} tone="danger" />}
          {lastMessageAt && (
            <Text variant="small" muted>
              {whenOf(lastMessageAt)}
            </Text>
          )}
        </Row>
      }
    >
      <Text variant="small" muted={!unread} numberOfLines={1}>
        {lastMessage?.senderId === user?.id && 'You: '}
        {lastMessage?.body ?? 'No messages yet'}
      </Text>
    </ListRow>
  );

  return (
    <SplitView
      selection={selection}
      emoji="💬"
      prompt="Choose a conversation"
      detail={(id) => <Conversation id={id} />}
    >
      <PagedList
        list={list}
        renderItem={renderThread}
        header={
          isAdmin && (
            <>
              <SearchBox label="Search providers" onSearch={filterBy('search')} />
              <FilterTabs
                label="Show"
                tabs={TABS}
                value={filters.unread}
                onChange={filterBy('unread')}
              />
            </>
          )
        }
        empty={
          filters.search || filters.unread ? (
            <EmptyState emoji="✅" title={filters.search ? 'Nobody matches' : 'Nothing unread'} />
          ) : (
            <EmptyState
              emoji="💬"
              title="No conversations yet"
              message="Invite a provider from Providers. Each one who joins gets a conversation here."
            />
          )
        }
      />
    </SplitView>
  );
};

export default ChatScreen;
