// Follows joining: the details that the agency needs before it can offer work.
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import { useSession } from '../../hooks/useSession';
import { signOut } from '../../store/sessionStore';
import OwnProfileForm from '../common/OwnProfileForm';

const ProfileSetupScreen = () => (
  <Doorway
    emoji="👤"
    title="Profile setup"
    message={`You have joined ${useSession().agency?.name}.`}
  >
    <OwnProfileForm />
    <Button variant="plain" label="Sign out" onPress={signOut} />
  </Doorway>
);

export default ProfileSetupScreen;
