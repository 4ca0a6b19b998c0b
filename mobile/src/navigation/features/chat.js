import { useUnreadCount } from '../../hooks/useThreads';
import {
  AskAboutJob,
  ChatConnection,
  KeepOwnThread,
  MessageHolder,
  MessageProvider,
} from '../../screens/common/chat/ChatLinks';
import ChatScreen from '../../screens/common/chat/ChatScreen';
import ThreadScreen from '../../screens/common/chat/ThreadScreen';

export default {
  screens: [
    {
      name: 'Chat',
      path: 'chat',
      title: 'Chat',
      component: ChatScreen,
      tab: { emoji: '💬', order: 40, onPhone: true, useBadge: useUnreadCount },
    },
    {
      name: 'Thread',
      path: 'thread/:id',
      title: 'Conversation',
      component: ThreadScreen,
      opens: 'thread',
    },
  ],
  slots: {
    background: [{ component: ChatConnection }, { component: KeepOwnThread, role: 'provider' }],
    jobActions: [
      { component: AskAboutJob, role: 'provider' },
      { component: MessageHolder, role: 'admin' },
    ],
    providerActions: [{ component: MessageProvider }],
  },
};
