// The agency's settings. Other features add their own cards.
import { agencySettingsSchema } from '#domain/accounts/schemas.js';
import { differences } from '#domain/records.js';
import { formatDuration } from '#domain/time/format.js';
import Card from '../../../components/common/Card';
import Page from '../../../components/common/Page';
import Field from '../../../components/forms/Field';
import Select from '../../../components/forms/Select';
import Submit from '../../../components/forms/Submit';
import Toggle from '../../../components/forms/Toggle';
import { useSaveSettings } from '../../../hooks/useAgency';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { languageOptions } from '../../../utils/options';
import Slot from '../../common/Slot';
import ZoneAndCurrencyFields from './ZoneAndCurrencyFields';

const TEAM_LENGTHS = [45, 60, 75, 90, 120, 180, 240];

const valuesOf = (agency) => ({ ...agency, customLanguages: agency.customLanguages.join(', ') });

const inputOf = (values) => ({
  ...values,
  customLanguages: values.customLanguages.split(/[,;\n]/).filter((name) => name.trim()),
});

const teamLengthOptions = ({ teamAfterMinutes }) =>
  [...new Set([...TEAM_LENGTHS, teamAfterMinutes].filter(Boolean))].map((value) => ({
    value,
    label: formatDuration(value),
  }));

const SettingsForm = () => {
  const { agency } = useSession();
  const form = useSchemaForm({
    schema: agencySettingsSchema.partial(),
    defaultValues: valuesOf(agency),
    // Only what was changed is sent, so that another admin's changes stand.
    toInput: (values) => differences(inputOf(form.formState.defaultValues), inputOf(values)),
    write: useSaveSettings(),
    onSaved: (saved) => form.reset(valuesOf(saved)),
  });
  useDiscardGuard(form);
  return (
    <Card title="Agency" emoji="🏢">
      <Field form={form} name="name" label="Agency name" required />
      <ZoneAndCurrencyFields form={form} />
      <Field
        form={form}
        name="workingLanguage"
        as={Select}
        label="Working language"
        required
        options={languageOptions(agency)}
        hint="Every provider is taken to have it."
      />
      <Field
        form={form}
        name="customLanguages"
        label="Extra languages"
        hint="Any that the list of languages lacks, with commas between."
      />
      <Field
        form={form}
        name="teamAfterMinutes"
        as={Select}
        label="Suggest a team for jobs longer than"
        any="Never"
        options={teamLengthOptions(agency)}
      />
      <Field
        form={form}
        name="preferStaff"
        as={Toggle}
        label="Staff first"
        hint="Staff rank above contractors who are about as near."
      />
      <Submit form={form} label="Save settings" />
    </Card>
  );
};

const SettingsScreen = () => (
  <Page width="form">
    <SettingsForm />
    <Slot name="settings" />
  </Page>
);

export default SettingsScreen;
