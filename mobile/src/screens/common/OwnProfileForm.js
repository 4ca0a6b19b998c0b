// The signed-in person's profile, at setup and afterwards.
import { adminProfileSchema, providerProfileSchema } from '#domain/accounts/schemas.js';
import Field from '../../components/forms/Field';
import Submit from '../../components/forms/Submit';
import Toggle from '../../components/forms/Toggle';
import { useSaveProfile } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useSessionStore } from '../../store/sessionStore';
import { languageOptions } from '../../utils/options';
import ProfileFields, { profileValues } from './ProfileFields';

/** Fills the blanks of a new profile from the one at another agency, but for the rate. */
const startedFrom = ({ user: { name, phone }, profile }, values, agency) => {
  const known = languageOptions(agency).map(({ value }) => value);
  const languages = profile?.languages.filter((code) => known.includes(code));
  const filled = Object.entries({
    name,
    phone,
    serviceTypes: profile?.serviceTypes,
    languages,
  }).filter(([field, value]) => value && !values[field].length);
  return { ...values, ...Object.fromEntries(filled) };
};

const OwnProfileForm = () => {
  const { user, agency, profile, isAdmin } = useSession();
  const earlier = useSessionStore(({ earlierMe }) => earlierMe);
  const values = profileValues({ ...user, ...profile });
  const form = useSchemaForm({
    schema: isAdmin ? adminProfileSchema : providerProfileSchema,
    defaultValues: {
      ...(earlier?.user && !user.profileComplete ? startedFrom(earlier, values, agency) : values),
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
