// One thread. It can be written in even when its history could not be loaded.
import { StyleSheet, View } from 'react-native';
import ArrivalNotice from '../../../components/chat/ArrivalNotice';
import Composer from '../../../components/chat/Composer';
import AboveKeyboard from '../../../components/common/AboveKeyboard';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useAssignment } from '../../../hooks/useAssignments';
import { useMarkRead, useMessages } from '../../../hooks/useMessages';
import { useSession } from '../../../hooks/useSession';
import { useThread } from '../../../hooks/useThreads';
import { setDraft, useChatStore } from '../../../store/chatStore';
import theme from '../../../utils/theme';
import MessageList from './MessageList';
import ProviderStanding from './ProviderStanding';

const Subject = ({ id, onRemove }) => {
  const { data: job } = useAssignment(id);
  return (
    <Row spread>
      <Text variant="label">
        About {job ? [job.reference, job.title].filter(Boolean).join(' · ') : 'a job'}
      </Text>
      <Button small variant="plain" label="Remove" aria-label="Remove the job" onPress={onRemove} />
    </Row>
  );
};

// It reads the draft itself, so that typing does not redraw the thread.
const DraftComposer = ({ threadId, onSend, ...props }) => (
  <Composer
    {...props}
    text={useChatStore(({ drafts }) => drafts[threadId] ?? '')}
    onChange={(typed) => setDraft(threadId, typed)}
    onSend={(body) => {
      onSend(body);
      setDraft(threadId, '');
    }}
  />
);

/** `about` is the job that the next message refers to; `onAboutDone` lets go of it. */
const Conversation = ({ id, about, onAboutDone }) => {
  const { user, isAdmin, agency } = useSession();
  const query = useThread(id);
  const thread = query.data;
  const { list, messages, outbox, send } = useMessages(id);
  useMarkRead(thread, list.items[0]?.sequence);
  if (query.error?.status === 404) return <Loaded query={query} />;

  const sendTyped = (body) => {
    send({ body, assignmentId: about });
    if (about) onAboutDone();
  };

  return (
    <AboveKeyboard>
      <View style={styles.head}>
        {isAdmin ? (
          thread && <ProviderStanding thread={thread} />
        ) : (
          <Text variant="heading" heading={2} style={styles.agency}>
            {agency?.name}
          </Text>
        )}
      </View>
      <View style={styles.fill}>
        {messages.length ? (
          <MessageList {...{ list, messages, outbox }} providerId={thread?.providerId} />
        ) : (
          <Loaded query={list}>
            {() => (
              <EmptyState
                emoji="💬"
                title="No messages yet"
                message="Every admin of the agency can read and answer what is written here."
              />
            )}
          </Loaded>
        )}
      </View>
      <ArrivalNotice message={list.items[0]} readerId={user?.id} isLoaded={Boolean(list.data)} />
      <View style={styles.foot}>
        <Stack gap="xs" style={styles.column}>
          {about && <Subject id={about} onRemove={onAboutDone} />}
          {thread?.providerActive === false ? (
            <Notice tone="neutral" message="Reactivate this provider to write to them." />
          ) : (
            <DraftComposer
              threadId={id}
              autoFocus={Boolean(about)}
              disabled={!outbox}
              onSend={sendTyped}
            />
          )}
        </Stack>
      </View>
    </AboveKeyboard>
  );
};

const bar = { backgroundColor: theme.colors.surface, borderColor: theme.colors.divider };

const styles = StyleSheet.create({
  head: {
    ...bar,
    borderBottomWidth: 1,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  agency: { paddingVertical: theme.space.sm },
  fill: { flex: 1, minHeight: 0, overflow: 'hidden' },
  foot: { ...bar, borderTopWidth: 1, padding: theme.space.sm },
  column: { width: '100%', maxWidth: theme.width.form, alignSelf: 'center' },
});

export default Conversation;
