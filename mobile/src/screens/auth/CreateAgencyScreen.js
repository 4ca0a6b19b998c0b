// Creates an agency, with its creator as the first admin.
import moment from 'moment-timezone';
import { agencySchema } from '#domain/accounts/schemas.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import { useCreateAgency } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import ZoneAndCurrencyFields from '../admin/agency/ZoneAndCurrencyFields';

const CreateAgencyScreen = ({ navigation }) => {
  const form = useSchemaForm({
    schema: agencySchema,
    defaultValues: { name: '', adminName: '', timeZone: moment.tz.guess(), currency: 'USD' },
    write: useCreateAgency(),
  });
  return (
    <Doorway emoji="🏢" title="Create agency" message="You will be its first admin.">
      <Field form={form} name="name" label="Agency name" required />
      <Field form={form} name="adminName" label="Your name" required autoComplete="name" />
      <ZoneAndCurrencyFields form={form} />
      <Submit form={form} label="Create agency" />
      <Button variant="plain" label="Back" onPress={navigation.goBack} />
    </Doorway>
  );
};

export default CreateAgencyScreen;
