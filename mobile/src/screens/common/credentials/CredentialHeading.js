// The top of a credential's own screen: what it is, and why it was turned down.
import { useNavigation } from '@react-navigation/native';
import { credentialTitle } from '#domain/credentials/report.js';
import Button from '../../../components/common/Button';
import Notice from '../../../components/common/Notice';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { renewalWords, statusOf } from '../../../utils/credentialLook';

const CredentialHeading = ({ credential, children }) => {
  const navigation = useNavigation();
  const { rejectReason, renewal } = credential;
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text variant="title" heading={2}>
          {credentialTitle(credential)}
        </Text>
        <Pill status={statusOf(credential)} />
      </Row>
      {children}
      {Boolean(rejectReason) && (
        <Notice tone="danger" title={`Why it was ${statusOf(credential)}`} message={rejectReason} />
      )}
      {renewal && (
        <Notice title={renewalWords(credential)}>
          <Button
            small
            variant="outline"
            label="Open the renewal"
            onPress={() => navigation.push('Credential', { id: renewal.id })}
          />
        </Notice>
      )}
    </Stack>
  );
};

export default CredentialHeading;
