// Joins an agency with an invite code.
import { INVITE_LENGTH } from '#domain/accounts/policy.js';
import { redeemSchema } from '#domain/accounts/schemas.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import { useJoinAgency } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const JoinAgencyScreen = ({ navigation }) => {
  const form = useSchemaForm({
    schema: redeemSchema,
    defaultValues: { code: '' },
    write: useJoinAgency(),
  });
  return (
    <Doorway
      emoji="🎟️"
      title="Join agency"
      message={`Enter the ${INVITE_LENGTH}-character code that your agency gave you.`}
    >
      <Field
        form={form}
        name="code"
        label="Invite code"
        required
        kind="code"
        onSubmit={form.submit}
      />
      <Submit form={form} label="Join agency" />
      <Button variant="plain" label="Back" onPress={navigation.goBack} />
    </Doorway>
  );
};

export default JoinAgencyScreen;
