// What credentials put on the Dashboard.
import { useNavigation } from '@react-navigation/native';
import { EXPIRING_DAYS } from '#domain/credentials/expiry.js';
import { credentialTitle } from '#domain/credentials/report.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Tile from '../../../components/common/Tile';
import { useCredentialSummary } from '../../../hooks/useCompliance';
import { useToday } from '../../../hooks/useNow';
import { expiryOf, renewalWords } from '../../../utils/credentialLook';

export const CredentialTiles = () => {
  const navigation = useNavigation();
  const summary = useCredentialSummary().data;
  const open = (show) => () => navigation.navigate('Credentials', { show });
  return (
    <>
      <Tile
        emoji="⏳"
        tone="warning"
        label={`Credentials expiring within ${EXPIRING_DAYS} days`}
        count={summary?.expiring}
        onPress={open('expiring')}
      />
      <Tile
        emoji="🪪"
        tone="warning"
        label="Credentials to review"
        count={summary?.pending}
        onPress={open('queue')}
      />
    </>
  );
};

export const ExpiryAlerts = () => {
  const navigation = useNavigation();
  const today = useToday();
  const summary = useCredentialSummary().data;
  if (!summary?.expiring) return null;
  const all = (
    <Button
      variant="plain"
      label={`See all ${summary.expiring}`}
      onPress={() => navigation.navigate('Credentials', { show: 'expiring' })}
    />
  );
  return (
    <Card title="Expiring soon" emoji="⏳" aside={all}>
      {summary.soonest.map((credential) => {
        const { words, tone } = expiryOf(credential, today);
        return (
          <Notice
            key={credential.id}
            tone={tone}
            title={`${credential.providerName}: ${credentialTitle(credential)}`}
            message={[words, renewalWords(credential)].filter(Boolean).join('. ')}
            onOpen={() => navigation.navigate('Credential', { id: credential.id })}
          />
        );
      })}
    </Card>
  );
};
