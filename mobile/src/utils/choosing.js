// Choosing one value, or with `multiple` a list of them.

const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export const choosing = ({ multiple, value, onChange }) => ({
  role: multiple ? 'checkbox' : 'radio',
  groupRole: multiple ? 'group' : 'radiogroup',
  isChosen: (option) => (multiple ? (value ?? []).includes(option.value) : value === option.value),
  choose: (option) => onChange(multiple ? toggled(value ?? [], option.value) : option.value),
});
