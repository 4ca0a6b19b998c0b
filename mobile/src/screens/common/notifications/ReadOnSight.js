// Marks a job's notifications as read while the job is on screen, which also calls off their e-mail.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppActive } from '../../../hooks/useAppActive';
import { useMarkRead, useUnreadCount } from '../../../hooks/useInbox';

const ReadOnSight = ({ job }) => {
  const unread = useUnreadCount();
  const { send, offline } = useMarkRead();
  const [focused, active] = [useIsFocused(), useAppActive()];
  // Nobody asked for this, so a failure needs no toast: the notification just stays unread.
  const markSeen = useEffectEvent(() => send({ recordId: job.id }).catch(() => {}));

  useEffect(() => {
    if (unread && focused && active && !offline) markSeen();
  }, [job.id, unread, focused, active, offline]);
  return null;
};

export default ReadOnSight;
