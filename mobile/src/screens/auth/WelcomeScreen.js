// A first-time user creates an agency or joins one.
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import ListRow from '../../components/common/ListRow';
import { signOut } from '../../store/sessionStore';

const WelcomeScreen = ({ navigation }) => (
  <Doorway emoji="👋" title="Welcome" message="How will you use Interpreter Scheduling?">
    <ListRow
      emoji="🏢"
      title="Create agency"
      lines={['I dispatch jobs, and my agency is not here yet']}
      onPress={() => navigation.navigate('CreateAgency')}
    />
    <ListRow
      emoji="🎟️"
      title="Join agency"
      lines={['I have an invite code']}
      onPress={() => navigation.navigate('JoinAgency')}
    />
    <Button variant="plain" label="Sign out" onPress={signOut} />
  </Doorway>
);

export default WelcomeScreen;
