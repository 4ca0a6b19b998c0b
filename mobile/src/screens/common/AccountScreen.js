// The signed-in person's profile, and the way out.
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Facts from '../../components/common/Facts';
import Page from '../../components/common/Page';
import { useSession } from '../../hooks/useSession';
import { confirm } from '../../store/questionStore';
import { signOut } from '../../store/sessionStore';
import OwnProfileForm from './OwnProfileForm';
import Slot from './Slot';

const askToSignOut = async () => {
  const question = {
    title: 'Sign out?',
    message: 'What is saved on this device is removed, unsent messages included.',
    yes: 'Sign out',
  };
  if (await confirm(question)) signOut();
};

const AccountScreen = () => {
  const { user, agency, isAdmin } = useSession();
  return (
    <Page width="form">
      <Card>
        <Facts
          rows={[
            ['E-mail', user.email],
            ['Agency', agency.name],
            ['Role', isAdmin ? 'Admin' : 'Provider'],
            ['Times shown in', agency.timeZone.replaceAll('_', ' ')],
          ]}
        />
      </Card>
      <Slot name="account" />
      <Card title="Profile" emoji="👤">
        <OwnProfileForm />
      </Card>
      <Button label="Sign out" tone="danger" variant="outline" onPress={askToSignOut} />
    </Page>
  );
};

export default AccountScreen;
