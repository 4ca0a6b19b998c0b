// Among a job's actions, for the provider who has to get there.
import { useNavigation } from '@react-navigation/native';
import { isOnSite } from '#domain/assignments/kinds.js';
import { isBooked } from '#domain/assignments/states.js';
import Button from '../../../components/common/Button';

const DirectionsButton = ({ job }) => {
  const navigation = useNavigation();
  if (!isOnSite(job) || !isBooked(job)) return null;
  return (
    <Button
      small
      grow
      variant="outline"
      label="Directions"
      emoji="🧭"
      onPress={() => navigation.navigate('Directions', { id: job.id })}
    />
  );
};

export default DirectionsButton;
