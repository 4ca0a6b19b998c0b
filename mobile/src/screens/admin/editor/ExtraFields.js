// The fields that most jobs do without.
import { useWatch } from 'react-hook-form';
import { isOnSite, MODE_LABELS } from '#domain/assignments/kinds.js';
import Card from '../../../components/common/Card';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import SuggestBox from '../../../components/forms/SuggestBox';
import Toggle from '../../../components/forms/Toggle';
import WhenBox from '../../../components/forms/WhenBox';
import { useConsumerSuggestions } from '../../../hooks/useSuggestions';
import { optionsFrom } from '../../../utils/options';
import RequirementsField from '../../common/credentials/RequirementsField';

const ExtraFields = ({ form }) => {
  const [mode, serviceType, consumerName] = useWatch({
    control: form.control,
    name: ['mode', 'serviceType', 'consumerName'],
  });
  return (
    <Card title="More about the job" emoji="🗂️">
      <Field
        form={form}
        name="mode"
        as={Choices}
        label="Setting"
        options={optionsFrom(MODE_LABELS)}
      />
      {isOnSite({ mode }) ? (
        <Field form={form} name="arrivalNotes" label="Arrival notes" multiline />
      ) : (
        <Field
          form={form}
          name="joinLink"
          label="Join link"
          kind="url"
          hint="A link or a phone number. Only the provider who holds the job sees it."
        />
      )}
      <Field
        form={form}
        name="consumerName"
        as={SuggestBox}
        label="Consumer name"
        whenEmpty={false}
        suggestions={useConsumerSuggestions(consumerName)}
        hint="The person served. Offers do not show it."
      />
      <Field
        form={form}
        name="clientReference"
        label="Client's reference"
        hint="Such as a purchase order. It goes on their bill."
      />
      {serviceType === 'translation' && (
        <Field
          form={form}
          name="dueOn"
          as={WhenBox}
          label="Due date"
          hint="Book a short slot for the delivery, so the days before stay free."
        />
      )}
      <Field
        form={form}
        name="requiredCredentials"
        as={RequirementsField}
        label="Further credentials"
        hint="On top of what the agency and the client require."
      />
      <Field form={form} name="urgent" as={Toggle} label="Urgent" />
      <Field
        form={form}
        name="privateNotes"
        label="Private notes"
        multiline
        hint="Only admins see these."
      />
    </Card>
  );
};

export default ExtraFields;
