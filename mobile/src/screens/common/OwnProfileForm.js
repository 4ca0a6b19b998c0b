// The signed-in person's profile, at setup and afterwards.
import { adminProfileSchema, providerProfileSchema } from '#domain/accounts/schemas.js';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import Toggle from '../../components/forms/Toggle';
import { useSaveProfile } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import ProfileFields, { profileValues } from './ProfileFields';

const OwnProfileForm = () => {
  const { user, profile, isAdmin } = useSession();
  const form = useSchemaForm({
    schema: isAdmin ? adminProfileSchema : providerProfileSchema,
    defaultValues: {
      ...profileValues({ ...user, ...profile }),
      // Until it is given, the address stands in for the name.
      ...(user.name === user.email && { name: '' }),
      sharesBusyTimes: profile?.sharesBusyTimes ?? false,
    },
    write: useSaveProfile(),
  });
  return (
    <>
      <ProfileFields form={form} isProvider={!isAdmin} />
      {!isAdmin && (
        <Field
          form={form}
          name="sharesBusyTimes"
          as={Toggle}
          label="Show this agency when I am busy elsewhere"
          hint="It sees the times of your jobs at other agencies, and nothing more."
        />
      )}
      <Submit form={form} label="Save profile" />
    </>
  );
};

export default OwnProfileForm;
