// An admin's changes to a provider's profile, staff flag and rating.
import { providerEditSchema } from '#domain/accounts/schemas.js';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import Toggle from '../../../components/forms/Toggle';
import { useEditProvider } from '../../../hooks/useProviders';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import ProfileFields, { profileValues } from '../../common/ProfileFields';

const RATINGS = [
  { value: null, label: 'None' },
  ...[1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) })),
];

const EditProviderDialog = ({ provider, onClose }) => {
  const form = useSchemaForm({
    schema: providerEditSchema,
    defaultValues: {
      ...profileValues(provider),
      isStaff: provider.isStaff,
      rating: provider.rating,
    },
    write: useEditProvider(provider.id),
    onSaved: onClose,
  });
  return (
    <FormDialog {...{ form, onClose }} title="Edit profile">
      <Field
        form={form}
        name="isStaff"
        as={Toggle}
        label="On staff"
        hint="Otherwise a contractor"
      />
      <Field
        form={form}
        name="rating"
        as={Choices}
        label="Rating"
        options={RATINGS}
        hint="5 is best. Only admins see it."
      />
      <ProfileFields form={form} isProvider />
    </FormDialog>
  );
};

export default EditProviderDialog;
