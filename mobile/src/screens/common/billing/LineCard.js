// A line of a saved invoice or bill, which leads to its job.
import { useNavigation } from '@react-navigation/native';
import LineDetails from '../../../components/billing/LineDetails';
import Card from '../../../components/common/Card';
import Touchable from '../../../components/common/Touchable';

const LineCard = ({ children, ...details }) => {
  const navigation = useNavigation();
  const id = details.line.assignmentId;
  return (
    <Card>
      {id ? (
        <Touchable role="link" onPress={() => navigation.navigate('Assignment', { id })}>
          <LineDetails {...details} />
        </Touchable>
      ) : (
        <LineDetails {...details} />
      )}
      {children}
    </Card>
  );
};

export default LineCard;
