// Chooses a credential type from the catalogue, or takes the words typed as one.
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { searchKey } from '#domain/fields.js';
import Dialog from '../../../components/common/Dialog';
import ListRow from '../../../components/common/ListRow';
import TextBox from '../../../components/forms/TextBox';
import { useCatalogue } from '../../../hooks/useCredentialTypes';

const TypeDialog = ({ title, onChoose, onClose }) => {
  const catalogue = useCatalogue();
  const [typed, setTyped] = useState('');
  const words = typed.trim();
  const found = catalogue.types.filter(({ name, aliases }) =>
    searchKey([name, ...aliases].join(' ')).includes(searchKey(words)),
  );
  const choose = (name) => {
    onChoose(name);
    onClose();
  };
  return (
    <Dialog {...{ title, onClose }} scrolls={false}>
      <TextBox
        hideLabel
        autoFocus
        label="Search types"
        placeholder="Search, or type your own"
        maxLength={120}
        value={typed}
        onChange={setTyped}
        onSubmit={() =>
          words && choose(found.length === 1 ? found[0].name : catalogue.nameOf(words))
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {found.map(({ id, name, aliases }) => (
          <ListRow
            flat
            key={id}
            title={name}
            aria-label={name}
            lines={[aliases.join(', ')]}
            onPress={() => choose(name)}
          />
        ))}
        {Boolean(words) && !catalogue.find(words) && (
          <ListRow
            flat
            title={`Use "${words}"`}
            lines={['It is not in the catalogue, so it must match word for word.']}
            onPress={() => choose(words)}
          />
        )}
      </ScrollView>
    </Dialog>
  );
};

export default TypeDialog;
