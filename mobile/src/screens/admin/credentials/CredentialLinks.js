// The ways into credentials from Settings and from a client.
import { useNavigation } from '@react-navigation/native';
import { joinWords } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import { useSession } from '../../../hooks/useSession';

export const RulesLink = () => {
  const navigation = useNavigation();
  const required = useSession().agency.requiredCredentials.map((types) => joinWords(types, 'or'));
  return (
    <ListRow
      emoji="🪪"
      title="Required credentials and types"
      lines={[
        required.length
          ? `Every job needs: ${required.join('; ')}`
          : 'Nothing is required for every job',
      ]}
      onPress={() => navigation.navigate('CredentialRules')}
    />
  );
};

export const ClientComplianceCard = ({ client: { id: clientId } }) => {
  const navigation = useNavigation();
  return (
    <Card title="Compliance" emoji="🪪">
      <Row wrap>
        <Button
          small
          grow
          variant="outline"
          label="Who is cleared"
          onPress={() => navigation.navigate('Compliance', { clientId })}
        />
        <Button
          small
          grow
          variant="outline"
          label="Credential report"
          onPress={() => navigation.navigate('CredentialReport', { clientId })}
        />
      </Row>
    </Card>
  );
};
