// Joins an agency with an invite code.
import { INVITE_LENGTH } from '#domain/accounts/policy.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Submit from '../../components/forms/Submit';
import { InviteCodeField, useJoinForm } from '../common/agencies/joining';

const JoinAgencyScreen = ({ navigation }) => {
  const form = useJoinForm();
  return (
    <Doorway
      emoji="🎟️"
      title="Join agency"
      message={`Enter the ${INVITE_LENGTH}-character code that your agency gave you.`}
    >
      <InviteCodeField form={form} />
      <Submit form={form} label="Join agency" />
      <Button variant="plain" label="Back" onPress={navigation.goBack} />
    </Doorway>
  );
};

export default JoinAgencyScreen;
