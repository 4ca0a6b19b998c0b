// What the job is.
import Card from '../../../components/common/Card';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import SuggestBox from '../../../components/forms/SuggestBox';
import {
  useCredentialSuggestions,
  useLanguagePairSuggestions,
} from '../../../hooks/useSuggestions';
import { SERVICE_OPTIONS } from '../../../utils/options';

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
    <Field
      form={form}
      name="requiredCredentialType"
      as={SuggestBox}
      label="Required credential"
      whenEmpty={false}
      suggestions={useCredentialSuggestions()}
    />
  </Card>
);

export default WorkFields;
