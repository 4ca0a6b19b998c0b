// For an admin: who the thread is with, their state now, and their next job.
import { useNavigation } from '@react-navigation/native';
import { STANDING_LABELS } from '#domain/schedule/standing.js';
import { formatInstant, formatTime } from '#domain/time/format.js';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useSession } from '../../../hooks/useSession';
import { useStanding } from '../../../hooks/useThreads';
import theme from '../../../utils/theme';

const TONES = { working: 'info', free: 'success', elsewhere: 'warning' };
const LINK = { minHeight: theme.size.target, justifyContent: 'center', flexShrink: 1 };

const ProviderStanding = ({ thread }) => {
  const navigation = useNavigation();
  const { timeZone } = useSession();
  const { standing, currentJob, nextJob } = useStanding(thread.id).data ?? {};
  const link = (screen, id, variant, words) => (
    <Touchable role="link" style={LINK} onPress={() => navigation.navigate(screen, { id })}>
      <Text variant={variant} tone="info" numberOfLines={1}>
        {words}
      </Text>
    </Touchable>
  );
  const jobLink = (job, words) => link('Assignment', job.id, 'small', `${words}: ${job.title}`);
  return (
    <Row wrap spread style={{ rowGap: 0, columnGap: theme.space.md }}>
      <Row style={{ flexShrink: 1, maxWidth: '100%' }}>
        {link('Provider', thread.providerId, 'heading', thread.providerName)}
        {!thread.providerActive && <Pill label="Deactivated" tone="neutral" />}
        {thread.providerActive && standing && (
          <Pill label={STANDING_LABELS[standing]} tone={TONES[standing] ?? 'neutral'} />
        )}
      </Row>
      {currentJob && jobLink(currentJob, `Until ${formatTime(currentJob.end, timeZone)}`)}
      {nextJob && jobLink(nextJob, `Next, ${formatInstant(nextJob.start, timeZone)}`)}
      {standing && !nextJob && (
        <Text variant="small" muted>
          No further job booked
        </Text>
      )}
    </Row>
  );
};

export default ProviderStanding;
