// Puts a provider on a list of `owner` (`{clientId}` or `{consumerName}`), or of a consumer named here.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LIST_LABELS, listEntrySchema } from '#domain/clients/schemas.js';
import Stack from '../../../components/common/Stack';
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import FormDialog from '../../../components/forms/FormDialog';
import SearchBox from '../../../components/forms/SearchBox';
import SuggestBox from '../../../components/forms/SuggestBox';
import { usePutOnList } from '../../../hooks/useClients';
import { useProviders } from '../../../hooks/useProviders';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useConsumerSuggestions } from '../../../hooks/useSuggestions';
import { optionsFrom } from '../../../utils/options';

const PROVIDERS_SHOWN = 6;

const EFFECTS = {
  preferred: 'They rank higher on the Match sheet.',
  'do-not-send':
    'They cannot be offered or assigned these jobs, and any they hold are flagged. They are not told.',
};

const ProviderChoice = ({ value, onChange, error }) => {
  const [search, setSearch] = useState('');
  const providers = useProviders({ search, limit: PROVIDERS_SHOWN });
  // A new search could hide the chosen one.
  const searchAgain = (words) => {
    setSearch(words);
    onChange(null);
  };
  const hint = providers.hasNextPage ? 'Search to find the others.' : '';
  return (
    <Stack gap="sm">
      <SearchBox label="Search providers" onSearch={searchAgain} />
      <Choices
        {...{ value, onChange, error }}
        label="Provider"
        required
        options={providers.items.map(({ id, name }) => ({ value: id, label: name }))}
        hint={providers.data && !providers.items.length ? 'Nobody matches.' : hint}
      />
    </Stack>
  );
};

const ConsumerBox = (props) => (
  <SuggestBox suggestions={useConsumerSuggestions(props.value)} whenEmpty={false} {...props} />
);

const ListEntryDialog = ({ owner, onClose }) => {
  const form = useSchemaForm({
    schema: listEntrySchema,
    defaultValues: { list: 'preferred', providerId: null, consumerName: '', note: '', ...owner },
    write: usePutOnList(),
    onSaved: onClose,
  });
  const list = useWatch({ control: form.control, name: 'list' });
  return (
    <FormDialog {...{ form, onClose }} title="Add to a list">
      {!owner && (
        <Field
          form={form}
          name="consumerName"
          as={ConsumerBox}
          label="Consumer name"
          required
          hint="As it is written on their jobs."
        />
      )}
      <Field
        form={form}
        name="list"
        as={Choices}
        label="List"
        options={optionsFrom(LIST_LABELS)}
        hint={EFFECTS[list]}
      />
      <Field form={form} name="providerId" as={ProviderChoice} />
      <Field form={form} name="note" label="Note" hint="Only admins see it." />
    </FormDialog>
  );
};

export default ListEntryDialog;
