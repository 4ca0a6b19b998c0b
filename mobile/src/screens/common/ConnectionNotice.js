// Under the band: says when the screen may be out of date, or the sign-in has ended.
import { StyleSheet } from 'react-native';
import { formatInstant } from '#domain/time/format.js';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { useFreshness } from '../../hooks/useFreshness';
import { useSession } from '../../hooks/useSession';
import { signInAgain, useSessionStore } from '../../store/sessionStore';

const TITLES = {
  offline: "You're offline",
  failed: 'Some of this could not be refreshed',
  paused: 'Live updates are paused',
};

const ConnectionNotice = () => {
  const { timeZone } = useSession();
  const { expired } = useSessionStore();
  const { trouble, updatedAt, refresh } = useFreshness();

  if (expired) {
    return (
      <Notice alert tone="danger" title="Your sign-in has ended" style={styles.panel}>
        <Button small label="Sign in again" onPress={signInAgain} />
      </Notice>
    );
  }
  if (!trouble) return null;
  return (
    <Notice
      alert
      tone="warning"
      title={TITLES[trouble]}
      message={updatedAt && `Last updated ${formatInstant(updatedAt, timeZone)}`}
      style={styles.panel}
    >
      {trouble !== 'offline' && (
        <Button small variant="outline" label="Refresh" onPress={refresh} />
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({ panel: { borderRadius: 0 } });

export default ConnectionNotice;
