// Leads a new agency to its first dispatched job.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Row from '../../../components/common/Row';
import { useProviders } from '../../../hooks/useProviders';
import InviteButton from '../providers/InviteButton';

const FirstSteps = () => {
  const navigation = useNavigation();
  const hasProviders = useProviders({ limit: 1 }).items.length > 0;
  return (
    <Card>
      <EmptyState
        emoji="📋"
        title="No assignments yet"
        message={
          hasProviders
            ? 'Enter a job, press Match, and offer it to the people who fit.'
            : 'Invite a provider, enter a job, then press Match to offer it.'
        }
      >
        <Row wrap style={{ justifyContent: 'center' }}>
          <InviteButton label="Invite a provider" variant={hasProviders ? 'outline' : 'solid'} />
          <Button
            label="New assignment"
            variant={hasProviders ? 'solid' : 'outline'}
            onPress={() => navigation.navigate('AssignmentEditor')}
          />
        </Row>
        <Button
          variant="plain"
          label="Import from a spreadsheet"
          onPress={() =>
            navigation.navigate('Import', { kind: hasProviders ? 'assignments' : 'providers' })
          }
        />
      </EmptyState>
    </Card>
  );
};

export default FirstSteps;
