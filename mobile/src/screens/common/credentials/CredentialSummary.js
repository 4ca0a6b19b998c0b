// A credential's title, status and time left. `named` adds its holder.
import { credentialTitle } from '#domain/credentials/report.js';
import Pill from '../../../components/common/Pill';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import Text from '../../../components/common/Text';
import { useToday } from '../../../hooks/useNow';
import { expiryOf, renewalWords, statusOf } from '../../../utils/credentialLook';

const CredentialSummary = ({ credential, named, children }) => {
  const { words, tone } = expiryOf(credential, useToday());
  const renewal = renewalWords(credential);
  return (
    <Stack gap="xs" grow>
      <Row spread wrap gap="xs" align="flex-start">
        <Text variant="strong">{credentialTitle(credential)}</Text>
        <Pill status={statusOf(credential)} />
      </Row>
      <Text variant="small" muted>
        {named ? credential.providerName : `${credential.number} · ${credential.issuer}`}
      </Text>
      <Text variant={tone ? 'label' : 'small'} muted tone={tone}>
        {words}
      </Text>
      {Boolean(credential.rejectReason) && (
        <Text variant="label" tone="danger">{`Reason: ${credential.rejectReason}`}</Text>
      )}
      {renewal && <Tag label={renewal} tone="info" />}
      {children}
    </Stack>
  );
};

export default CredentialSummary;
