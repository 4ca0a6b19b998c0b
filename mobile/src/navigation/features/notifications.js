import { useUnreadCount } from '../../hooks/useInbox';
import InboxBell from '../../screens/common/notifications/InboxBell';
import InboxScreen from '../../screens/common/notifications/InboxScreen';
import Notices from '../../screens/common/notifications/Notices';
import ReadOnSight from '../../screens/common/notifications/ReadOnSight';
import CalendarFeedScreen from '../../screens/provider/notifications/CalendarFeedScreen';

export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'Inbox',
      component: InboxScreen,
      tab: { emoji: '🔔', order: 80, useBadge: useUnreadCount },
    },
    {
      name: 'CalendarFeed',
      path: 'calendar-feed',
      title: 'Calendar feed',
      component: CalendarFeedScreen,
      role: 'provider',
      tab: { emoji: '📆', order: 85 },
    },
  ],
  slots: {
    background: [{ component: Notices }],
    band: [{ component: InboxBell }],
    jobSections: [{ component: ReadOnSight }],
  },
};
