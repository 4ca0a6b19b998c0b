// Free text with `suggestions` (`{label}`) under it. `onPick` also gets the one that was tapped.
import { searchKey } from '#domain/fields.js';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Chip from './Chip';
import TextBox from './TextBox';

const SuggestBox = ({ suggestions, most = 4, whenEmpty = true, onPick, ...props }) => {
  const typed = searchKey(props.value ?? '');
  const isSettled = suggestions.some(({ label }) => searchKey(label) === typed);
  const shown =
    isSettled || (!typed && !whenEmpty)
      ? []
      : suggestions
          .filter(({ label, keywords = '' }) => searchKey(`${label} ${keywords}`).includes(typed))
          .slice(0, most);

  return (
    <Stack gap="sm">
      <TextBox autoComplete="off" {...props} />
      {shown.length > 0 && (
        <Row wrap role="group" aria-label={`Suggestions for ${props.label}`}>
          {shown.map((suggestion) => (
            <Chip
              key={suggestion.label}
              label={suggestion.label}
              onPress={() => {
                props.onChange(suggestion.label);
                onPick?.(suggestion);
              }}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
};

export default SuggestBox;
