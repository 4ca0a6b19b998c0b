// One of the provider's own credentials, with Edit, Renew and Delete.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Loaded from '../../../components/common/Loaded';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import Row from '../../../components/common/Row';
import { useCredential, useDeleteCredential } from '../../../hooks/useCredentials';
import { useToday } from '../../../hooks/useNow';
import { confirm } from '../../../store/questionStore';
import { expiryOf } from '../../../utils/credentialLook';
import CredentialFacts from '../../common/credentials/CredentialFacts';
import CredentialHeading from '../../common/credentials/CredentialHeading';

const Details = ({ credential, onDeleted }) => {
  const navigation = useNavigation();
  const { id, status, typeName, verifiedAt, renewal } = credential;
  const remove = useDeleteCredential(id, onDeleted);
  const isDue = Boolean(expiryOf(credential, useToday()).tone) && !renewal;
  const isRejected = status === 'rejected';

  const askToDelete = async () => {
    const risk = verifiedAt ? 'Jobs that you hold which need it will be flagged at risk. ' : '';
    const message = `${risk}The agency keeps its record of the work that this covered.`;
    if (await confirm({ title: `Delete ${typeName}?`, message, yes: 'Delete' })) remove.run();
  };

  return (
    <Page>
      <CredentialHeading credential={credential}>
        {status === 'pending' && (
          <Notice tone="warning" message="It will count once your agency has verified it." />
        )}
      </CredentialHeading>
      <Row wrap>
        <Button
          grow
          variant={isRejected ? 'solid' : 'outline'}
          label={isRejected ? 'Fix and resend' : 'Edit'}
          onPress={() => navigation.navigate('CredentialEditor', { id })}
        />
        <Button
          grow
          variant={isDue && !isRejected ? 'solid' : 'outline'}
          label="Renew"
          onPress={() => navigation.navigate('CredentialEditor', { renews: id })}
        />
      </Row>
      <CredentialFacts credential={credential} />
      <Button
        tone="danger"
        variant="outline"
        label="Delete credential"
        write={remove}
        onPress={askToDelete}
      />
    </Page>
  );
};

const OwnCredential = ({ id, onDeleted }) => (
  <Loaded query={useCredential(id)}>
    {(credential) => <Details {...{ credential, onDeleted }} />}
  </Loaded>
);

export const OwnCredentialScreen = ({ route, navigation }) => (
  <OwnCredential id={route.params.id} onDeleted={() => navigation.popTo('Credentials')} />
);

export default OwnCredential;
