// Required credentials: all of a list, where each item is met by any one of its types.
import { unique } from '#domain/records.js';
import Labelled from '../../../components/forms/Labelled';
import Select from '../../../components/forms/Select';
import Stack from '../../../components/common/Stack';
import { useCredentialSuggestions } from '../../../hooks/useSuggestions';

const RequirementsInput = ({ value, onChange, hint, error }) => {
  const known = useCredentialSuggestions();
  const options = unique([...value.flat(), ...known.map(({ label }) => label)])
    .sort()
    .map((label) => ({ label, ...known.find((type) => type.label === label), value: label }));
  const items = [...value, []];
  const change = (index) => (types) =>
    onChange(items.map((item, at) => (at === index ? types : item)).filter(({ length }) => length));

  return (
    <Labelled label="Required credentials" hint={hint} error={error}>
      <Stack gap="sm">
        {items.map((types, index) => (
          <Select
            key={index}
            multiple
            label={index ? `And one of these (${index + 1})` : 'One of these'}
            placeholder={index ? 'Nothing more' : 'None'}
            options={options}
            value={types}
            onChange={change(index)}
          />
        ))}
      </Stack>
    </Labelled>
  );
};

export default RequirementsInput;
