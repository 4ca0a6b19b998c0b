// The dialog behind a Select: its options as rows, with a search when there are many.
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { searchKey } from '#domain/fields.js';
import { choosing } from '../../utils/choosing';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import Text from '../common/Text';
import TextBox from './TextBox';
import Toggle from './Toggle';

const SEARCH_FROM = 9;
const MOST_ROWS = 60;

const matches = (typed) => (option) =>
  searchKey(`${option.label} ${option.keywords ?? ''}`).includes(searchKey(typed));

const OptionsDialog = ({ label, options, multiple, value, onChange, onClose }) => {
  const { role, groupRole, isChosen, choose } = choosing({ multiple, value, onChange });
  const [typed, setTyped] = useState('');
  // Fixed when it opens, so that rows do not jump as they are ticked.
  const [first] = useState(() => (options.length > MOST_ROWS ? options.filter(isChosen) : []));
  const isFirst = (option) => first.some((other) => other.value === option.value);
  const found = [...first, ...options.filter((option) => !isFirst(option))].filter(matches(typed));

  return (
    <Dialog
      title={label}
      onClose={onClose}
      scrolls={false}
      footer={multiple && <Button label="Done" onPress={onClose} />}
    >
      {options.length >= SEARCH_FROM && (
        <TextBox hideLabel label="Search" placeholder="Search" value={typed} onChange={setTyped} />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <View role={groupRole} aria-label={label}>
          {found.slice(0, MOST_ROWS).map((option) => (
            <Toggle
              key={String(option.value)}
              role={role}
              label={option.label}
              hint={option.hint}
              value={isChosen(option)}
              onChange={() => {
                choose(option);
                if (!multiple) onClose();
              }}
            />
          ))}
        </View>
        {!found.length && <Text muted>Nothing matches.</Text>}
        {found.length > MOST_ROWS && (
          <Text muted>Search to find the other {found.length - MOST_ROWS}.</Text>
        )}
      </ScrollView>
    </Dialog>
  );
};

export default OptionsDialog;
