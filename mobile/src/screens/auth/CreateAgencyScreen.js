// Creates an agency, with its creator as the first admin.
import currencies from 'currency-codes';
import moment from 'moment-timezone';
import { agencySchema } from '#domain/accounts/schemas.js';
import Button from '../../components/common/Button';
import Doorway from '../../components/common/Doorway';
import Field from '../../components/forms/Field';
import Select from '../../components/forms/Select';
import Submit from '../../components/forms/Submit';
import { useCreateAgency } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const TIME_ZONES = moment.tz.names().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
const CURRENCIES = currencies.data.map(({ code, currency }) => ({
  value: code,
  label: `${code}, ${currency}`,
}));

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
      <Field
        form={form}
        name="timeZone"
        as={Select}
        label="Time zone"
        required
        options={TIME_ZONES}
        hint="Everyone sees times in this zone, wherever they are."
      />
      <Field
        form={form}
        name="currency"
        as={Select}
        label="Currency"
        required
        options={CURRENCIES}
      />
      <Submit form={form} label="Create agency" />
      <Button variant="plain" label="Back" onPress={navigation.goBack} />
    </Doorway>
  );
};

export default CreateAgencyScreen;
