// Chooses from `options` (`{value, label, hint?, keywords?}`) in a dialog. `any` names a first
// option that clears it; `compact` draws it as a chip, for a row of filters.
import { useState } from 'react';
import { choosing } from '../../utils/choosing';
import Chip from './Chip';
import Labelled from './Labelled';
import OpenerBox from './OpenerBox';
import OptionsDialog from './OptionsDialog';

const Select = ({
  options,
  multiple,
  value,
  onChange,
  any,
  compact,
  placeholder,
  ref,
  ...labelling
}) => {
  const [open, setOpen] = useState(false);
  const { label, error } = labelling;
  const shown = options
    .filter(choosing({ multiple, value }).isChosen)
    .map((option) => option.label)
    .join(', ');
  const opener = { ref, onPress: () => setOpen(true) };

  return (
    <>
      {compact ? (
        <Chip label={shown ? `${label}: ${shown}` : label} emoji="▾" {...opener} />
      ) : (
        <Labelled {...labelling}>
          <OpenerBox {...{ label, shown, error }} placeholder={any ?? placeholder} {...opener} />
        </Labelled>
      )}
      {open && (
        <OptionsDialog
          {...{ label, multiple, onChange }}
          value={value ?? null}
          options={any ? [{ value: null, label: any }, ...options] : options}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default Select;
