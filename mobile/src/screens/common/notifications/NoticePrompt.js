// Says so when the device may not show notifications, and offers to turn them on.
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import { useNoticePermission } from '../../../hooks/useNoticePermission';
import { NOTICES_OFF } from '../../../services/deviceNotices';

const NoticePrompt = () => {
  const { permission, ask } = useNoticePermission();
  if (permission !== 'denied' && permission !== 'undecided') return null;
  const canAsk = permission === 'undecided' || NOTICES_OFF.canAskAgain;
  const advice = canAsk ? '' : " Allow them in the browser's settings for this site.";
  return (
    <Notice tone="warning" title="Notifications are off" message={NOTICES_OFF.message + advice}>
      {canAsk && <Button small variant="outline" label="Turn on" onPress={ask} />}
    </Notice>
  );
};

export default NoticePrompt;
