// What the job is.
import { useWatch } from 'react-hook-form';
import { keysOf } from '#domain/credentials/catalogue.js';
import { nameKey } from '#domain/fields.js';
import Card from '../../../components/common/Card';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useCredentialTypes } from '../../../hooks/useCredentialTypes';
import {
  useCredentialSuggestions,
  useLanguagePairSuggestions,
} from '../../../hooks/useSuggestions';
import { SERVICE_OPTIONS } from '../../../utils/options';

const UNLISTED = 'Not a listed type, so only a credential with exactly this name will count.';

const CredentialField = ({ form }) => {
  const name = 'requiredCredentialType';
  const typed = nameKey(useWatch({ control: form.control, name }) ?? '');
  const isUnlisted = useCredentialTypes().data?.items.every(
    (type) => !keysOf(type).includes(typed),
  );
  return (
    <Field
      {...{ form, name }}
      as={SuggestBox}
      label="Required credential"
      hint={typed && isUnlisted ? UNLISTED : undefined}
      whenEmpty={false}
      suggestions={useCredentialSuggestions()}
    />
  );
};

const WorkFields = ({ form }) => (
  <Card title="Job" emoji="📋">
    <Field form={form} name="title" label="Title" required />
    <Field
      form={form}
      name="serviceType"
      as={Choices}
      label="Service type"
      required
      options={SERVICE_OPTIONS}
    />
    <Field
      form={form}
      name="languagePair"
      as={SuggestBox}
      label="Language pair"
      most={3}
      suggestions={useLanguagePairSuggestions()}
    />
    <CredentialField form={form} />
  </Card>
);

export default WorkFields;
