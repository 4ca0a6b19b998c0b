// A provider's credentials on their profile, each with its verdict buttons.
import { useNavigation } from '@react-navigation/native';
import { credentialTitle } from '#domain/credentials/report.js';
import Card from '../../../components/common/Card';
import Emoji from '../../../components/common/Emoji';
import Loaded from '../../../components/common/Loaded';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import ThumbnailFrame from '../../../components/documents/ThumbnailFrame';
import { useWallet } from '../../../hooks/useCredentials';
import { inWalletOrder } from '../../../utils/credentialLook';
import theme from '../../../utils/theme';
import CredentialSummary from '../../common/credentials/CredentialSummary';
import DocumentLink from '../../common/documents/DocumentLink';
import VerdictButtons from './VerdictButtons';

const Entry = ({ credential }) => {
  const navigation = useNavigation();
  const { id, file, status } = credential;
  const title = credentialTitle(credential);
  return (
    <Stack gap="sm" role="group" aria-label={title}>
      <Row gap="md" align="flex-start">
        {file ? <DocumentLink {...{ file, title }} /> : <ThumbnailFrame emoji="🪪" />}
        <Touchable
          style={{ flex: 1, flexDirection: 'row' }}
          onPress={() => navigation.navigate('Credential', { id })}
        >
          <CredentialSummary credential={credential} />
          <Emoji size={24} color={theme.colors.muted}>
            {' ›'}
          </Emoji>
        </Touchable>
      </Row>
      {status === 'pending' && <VerdictButtons small credential={credential} />}
    </Stack>
  );
};

const ProviderCredentialsCard = ({ provider }) => (
  <Card title="Credentials" emoji="🪪">
    <Loaded query={useWallet(provider.id)}>
      {({ items }) =>
        items.length ? (
          inWalletOrder(items).map((credential) => (
            <Entry key={credential.id} credential={credential} />
          ))
        ) : (
          <Text muted>None yet. Providers add their own, under Credentials in their app.</Text>
        )
      }
    </Loaded>
  </Card>
);

export default ProviderCredentialsCard;
