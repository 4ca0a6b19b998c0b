// A button that shows or hides the part after it.
import Button from './Button';

const Disclosure = ({ label, open, onChange }) => (
  <Button
    variant="plain"
    label={label}
    emoji={open ? '▾' : '▸'}
    aria-expanded={open}
    onPress={() => onChange(!open)}
    style={{ alignSelf: 'flex-start' }}
  />
);

export default Disclosure;
