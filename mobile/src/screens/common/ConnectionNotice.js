// Under the band: says when the device is offline, or the sign-in has ended.
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { signInAgain, useSessionStore } from '../../store/sessionStore';

const ConnectionNotice = () => {
  const online = useOnline();
  const { timeZone } = useSession();
  const { expired, me } = useSessionStore();
  const client = useQueryClient();

  if (expired) {
    return (
      <Notice alert tone="danger" title="Your sign-in has ended" style={styles.panel}>
        <Button small label="Sign in again" onPress={signInAgain} />
      </Notice>
    );
  }
  if (online) return null;
  const updates = client
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.dataUpdatedAt);
  const updatedAt = Math.max(0, ...updates);
  return (
    <Notice
      alert
      tone="warning"
      title="You're offline"
      message={
        updatedAt ? `Last updated ${formatInstant(updatedAt + me.clockOffsetMs, timeZone)}` : ''
      }
      style={styles.panel}
    />
  );
};

const styles = StyleSheet.create({ panel: { borderRadius: 0 } });

export default ConnectionNotice;
