// A credential's document beside its fields. Children go under the fields.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { verificationWords } from '#domain/credentials/report.js';
import { STATE_NAMES } from '#domain/credentials/states.js';
import { formatDate } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Facts from '../../../components/common/Facts';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useToday } from '../../../hooks/useNow';
import { useSession } from '../../../hooks/useSession';
import { expiryOf } from '../../../utils/credentialLook';
import { roomFor } from '../../../utils/textSize';
import { useWide } from '../../../utils/useWide';
import DocumentPane from '../documents/DocumentPane';
import DocumentViewer from '../documents/DocumentViewer';

const PANE_HEIGHT = { wide: 400, narrow: 240 };

const CredentialFacts = ({ credential, children }) => {
  const { timeZone } = useSession();
  const [viewing, setViewing] = useState(false);
  const height = PANE_HEIGHT[useWide() ? 'wide' : 'narrow'];
  const expiry = expiryOf(credential, useToday());
  const { file, typeName, type, issuedOn } = credential;
  return (
    <Row wrap gap="md" align="flex-start">
      <Card style={styles.document}>
        {file ? (
          <DocumentPane key={file.url} {...{ file, height }} title={typeName}>
            <Button small variant="outline" label="Enlarge" onPress={() => setViewing(true)} />
          </DocumentPane>
        ) : (
          <Text muted>No document is attached.</Text>
        )}
        {viewing && file && (
          <DocumentViewer file={file} title={typeName} onClose={() => setViewing(false)} />
        )}
      </Card>
      <Stack style={styles.fields}>
        <Card>
          <Facts
            rows={[
              ['Entered as', type !== typeName && type],
              ['Language', credential.languageName],
              ['State', STATE_NAMES[credential.state]],
              ['Number', credential.number],
              ['Issuer', credential.issuer],
              ['Issued', issuedOn && formatDate(issuedOn)],
              [
                'Expiry',
                <Text key="expiry" tone={expiry.tone}>
                  {expiry.words}
                </Text>,
              ],
              ['Review', credential.verifiedAt && verificationWords(credential, timeZone)],
            ]}
          />
        </Card>
        {children}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  document: { flexGrow: 3, flexShrink: 1, flexBasis: roomFor(310) },
  fields: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(300) },
});

export default CredentialFacts;
