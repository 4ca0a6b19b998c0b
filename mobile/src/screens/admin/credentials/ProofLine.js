// One requirement of a job, with the credential that met it or what was lacking.
import {
  credentialTitle,
  revocationWords,
  validityWords,
  verificationWords,
} from '#domain/credentials/report.js';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useSession } from '../../../hooks/useSession';
import { labelOf } from '../../../utils/options';
import DocumentLink from '../../common/documents/DocumentLink';

const ProofLine = ({ line }) => {
  const { timeZone } = useSession();
  const { requirement, credential, shortfall, file } = line;
  if (!credential)
    return (
      <Notice tone="danger" title={`Not covered: ${requirement}`} message={labelOf(shortfall)} />
    );
  const title = credentialTitle(credential);
  return (
    <Row gap="md" align="flex-start">
      <Stack gap="xs" grow>
        <Text variant="strong">{title}</Text>
        <Text
          variant="small"
          muted
        >{`${credential.number} · ${credential.issuer} · ${validityWords(credential)}`}</Text>
        <Text variant="small" tone="success">
          {verificationWords(credential, timeZone)}
        </Text>
        {Boolean(line.revokedAt) && (
          <Text variant="label" tone="danger">
            {revocationWords(line, timeZone)}
          </Text>
        )}
      </Stack>
      {file && <DocumentLink {...{ file, title }} />}
    </Row>
  );
};

export default ProofLine;
