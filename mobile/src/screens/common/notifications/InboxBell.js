// On a phone, the way to the Inbox from any screen's band, with the unread count.
import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Emoji from '../../../components/common/Emoji';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useUnreadCount } from '../../../hooks/useInbox';
import theme from '../../../utils/theme';
import { useWide } from '../../../utils/useWide';

const InboxBell = () => {
  const navigation = useNavigation();
  const { name } = useRoute();
  const unread = useUnreadCount();
  if (useWide() || name === 'Inbox') return null;
  return (
    <Touchable
      aria-label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Inbox')}
      style={[styles.bell, unread > 0 && styles.ringing]}
    >
      <Emoji>🔔</Emoji>
      {unread > 0 && <Text variant="label">{unread > 99 ? '99+' : unread}</Text>}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bell: {
    minWidth: theme.size.target,
    minHeight: theme.size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.round,
  },
  ringing: { backgroundColor: theme.colors.surface },
});

export default InboxBell;
