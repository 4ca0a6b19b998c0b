// Runs behind every screen: shows pushes, and keeps reminders set.
import { usePushes } from '../../../hooks/usePushes';
import { useReminders } from '../../../hooks/useReminders';

const Notices = () => {
  usePushes();
  useReminders();
  return null;
};

export default Notices;
