// Every notification, newest first. Opening one reads it and leads to its record.
import { useState } from 'react';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import Pill from '../../../components/common/Pill';
import { useInbox, useMarkRead, useUnreadCount } from '../../../hooks/useInbox';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useSession } from '../../../hooks/useSession';
import NoticePrompt from './NoticePrompt';

const EMOJI_BY_KIND = { offer: '📨', cancelled: '🚫', returned: '↩️', 'at-risk': '⚠️' };
const EMOJI_BY_RECORD = { assignment: '📋', credential: '🪪', invoice: '🧾' };

const InboxScreen = () => {
  const [filter, setFilter] = useState('all');
  const inbox = useInbox(filter === 'unread');
  const unread = useUnreadCount();
  const [markOne, markAll] = [useMarkRead(), useMarkRead()];
  const openRecord = useOpenRecord();
  const { timeZone } = useSession();

  const open = ({ id, record, seenAt }) => {
    if (!seenAt && !markOne.offline) markOne.run({ ids: [id] });
    if (record) openRecord(record);
  };

  return (
    <PagedList
      list={inbox}
      width="form"
      header={
        <>
          <NoticePrompt />
          <FilterTabs
            label="Notifications"
            value={filter}
            onChange={setFilter}
            tabs={[
              { value: 'all', label: 'All' },
              { value: 'unread', label: 'Unread', count: unread },
            ]}
          />
          {unread > 0 && inbox.items.length > 0 && (
            <Button
              variant="plain"
              label="Mark all read"
              write={markAll}
              onPress={() => markAll.run({ upToId: inbox.items[0].id })}
              style={{ alignSelf: 'flex-end' }}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          emoji="🔔"
          title={filter === 'unread' ? 'You are up to date' : 'No notifications yet'}
          message="News about jobs, credentials and invoices appears here."
        />
      }
      renderItem={(item) => (
        <ListRow
          emoji={EMOJI_BY_KIND[item.kind] ?? EMOJI_BY_RECORD[item.record?.kind] ?? '🔔'}
          title={item.message}
          lines={[
            item.from && `From ${item.from}`,
            `Sent ${formatInstant(item.createdAt, timeZone)}`,
          ]}
          aside={!item.seenAt && <Pill label="New" tone="info" />}
          onPress={item.record || !item.seenAt ? () => open(item) : undefined}
        />
      )}
    />
  );
};

export default InboxScreen;
