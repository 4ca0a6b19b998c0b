// The ways into a thread from other screens, and what keeps chat running behind them.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import { useChatConnection } from '../../../hooks/useMessages';
import { useSession } from '../../../hooks/useSession';
import { useThreadIdOf, useThreads } from '../../../hooks/useThreads';

const ThreadButton = ({ providerId, about, label }) => {
  const navigation = useNavigation();
  const id = useThreadIdOf(providerId);
  return (
    <Button
      small
      grow
      variant="outline"
      emoji="💬"
      label={label}
      disabled={!id}
      onPress={() => navigation.navigate('Thread', { id, ...(about && { about }) })}
    />
  );
};

export const AskAboutJob = ({ job }) => (
  <ThreadButton providerId={useSession().user?.id} about={job.id} label="Ask about this job" />
);

export const MessageHolder = ({ job }) =>
  job.providerId && (
    <ThreadButton providerId={job.providerId} about={job.id} label="Message about this job" />
  );

export const MessageProvider = ({ provider }) => (
  <ThreadButton providerId={provider.id} label="Message" />
);

export const ChatConnection = () => {
  useChatConnection();
  return null;
};

/** A provider can then write offline without ever having opened Chat. */
export const KeepOwnThread = () => {
  useThreads({});
  useThreadIdOf(useSession().user?.id);
  return null;
};
