// A thread's messages under their days, resting on the newest.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { localDate } from '#domain/time/calendar.js';
import { formatDate, formatTime } from '#domain/time/format.js';
import Bubble from '../../../components/chat/Bubble';
import NewestLastList from '../../../components/chat/NewestLastList';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { confirm } from '../../../store/questionStore';
import theme from '../../../utils/theme';
import JobMention from './JobMention';

const DELETE_QUESTION = {
  title: 'Delete this message?',
  message: 'It will not be sent.',
  yes: 'Delete message',
};

const keyOf = ({ senderId, clientId }) => `${senderId}:${clientId}`;

const MessageList = ({ providerId, list, messages, outbox }) => {
  const { user, isAdmin, timeZone } = useSession();
  const today = useToday();
  const scroller = useRef();
  const dayOf = (message) => message && localDate(message.sentAt, timeZone);

  // What one has just written is shown even when one had scrolled back.
  const last = messages.at(-1);
  const justWritten = last.state !== 'sent' && last.clientId;
  useEffect(() => {
    if (justWritten) scroller.current.scrollToEnd({ animated: false });
  }, [justWritten]);

  const renderItem = (message, index) => {
    const isOwn = message.senderId === user?.id;
    const day = dayOf(message);
    return (
      <View style={styles.item}>
        {day !== dayOf(messages[index - 1]) && (
          <Text variant="label" muted center style={styles.day}>
            {day === today ? 'Today' : formatDate(day)}
          </Text>
        )}
        <Bubble
          {...{ message, isOwn }}
          isOurSide={isOwn || (isAdmin && Boolean(providerId) && message.senderId !== providerId)}
          time={formatTime(message.sentAt, timeZone)}
          onRetry={() => outbox.retry(message)}
          onDiscard={async () =>
            (await confirm(DELETE_QUESTION)) && outbox.discard(message.clientId)
          }
        >
          {message.assignmentId && <JobMention id={message.assignmentId} />}
        </Bubble>
      </View>
    );
  };

  return (
    <NewestLastList
      ref={scroller}
      label="Messages"
      items={messages}
      {...{ keyOf, renderItem }}
      header={
        list.hasNextPage && (
          <Button
            variant="plain"
            label="Earlier messages"
            write={{ busy: list.isFetchingNextPage, offline: list.isPaused }}
            onPress={list.loadMore}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  item: {
    width: '100%',
    maxWidth: theme.width.form,
    alignSelf: 'center',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  day: { paddingVertical: theme.space.sm },
});

export default MessageList;
