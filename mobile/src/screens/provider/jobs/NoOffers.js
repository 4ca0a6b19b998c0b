// The Offers tab while it is empty, with what a new provider has still to give the agency.
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { useAvailability } from '../../../hooks/useAvailability';
import { useWallet } from '../../../hooks/useCredentials';

const isEmpty = ({ data }) => data?.items.length === 0;

const NoOffers = () => {
  const { navigate } = useNavigation();
  const lacksCredentials = isEmpty(useWallet());
  const lacksHours = isEmpty(useAvailability());
  return (
    <EmptyState
      emoji="📭"
      title="No offers right now"
      message="New ones appear here at once. Keeping your credentials and availability up to date brings more."
    >
      {lacksCredentials && (
        <Button label="Start with a credential" onPress={() => navigate('CredentialEditor')} />
      )}
      {lacksHours && (
        <Button variant="outline" label="Set your hours" onPress={() => navigate('Availability')} />
      )}
    </EmptyState>
  );
};

export default NoOffers;
