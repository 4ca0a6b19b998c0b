// A person's own details, and for a provider what they offer.
import Choices from '../../components/forms/Choices';
import Field from '../../components/forms/Field';
import Select from '../../components/forms/Select';
import { useSession } from '../../hooks/useSession';
import { languageOptions, SERVICE_OPTIONS } from '../../utils/options';

const BLANK = {
  name: '',
  phone: '',
  serviceTypes: [],
  languages: [],
  payRate: '',
  homeAddress: '',
  travelRadiusKm: '',
};

export const profileValues = (person) => ({
  ...Object.fromEntries(
    Object.entries(BLANK).map(([name, blank]) => [name, person[name] ?? blank]),
  ),
  // Until they give a name, a person is listed under their address.
  ...(person.name === person.email && { name: '' }),
});

const ProfileFields = ({ form, isProvider }) => {
  const { agency, currency } = useSession();
  return (
    <>
      <Field form={form} name="name" label="Name" required autoComplete="name" />
      <Field form={form} name="phone" label="Phone" kind="phone" />
      {isProvider && (
        <>
          <Field
            form={form}
            name="serviceTypes"
            as={Choices}
            label="Service types"
            required
            multiple
            options={SERVICE_OPTIONS}
          />
          <Field
            form={form}
            name="languages"
            as={Select}
            label="Languages"
            hint="You are offered only jobs in these languages."
            multiple
            options={languageOptions(agency)}
          />
          <Field
            form={form}
            name="payRate"
            label="Hourly rate"
            required
            kind="decimal"
            hint={`In ${currency}. Only the agency sees it.`}
          />
          <Field
            form={form}
            name="homeAddress"
            label="Home base"
            hint="A town or postcode is enough. It puts nearer jobs first."
          />
          <Field
            form={form}
            name="travelRadiusKm"
            label="Travel radius"
            kind="whole"
            hint="In kilometres"
          />
        </>
      )}
    </>
  );
};

export default ProfileFields;
