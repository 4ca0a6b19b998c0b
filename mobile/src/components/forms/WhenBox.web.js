// The browser's own date or time input.
import { useState } from 'react';
import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { fontSizeOf } from '../../utils/textSize';
import theme from '../../utils/theme';
import Labelled, { boxStyle } from './Labelled';

const Input = (props) => createElement('input', props);

const WhenBox = ({ mode = 'date', value, onChange, ref, ...labelling }) => {
  const [focused, setFocused] = useState(false);
  const { label, error, required } = labelling;
  return (
    <Labelled {...labelling}>
      <Input
        ref={ref}
        type={mode}
        max={mode === 'date' ? '2099-12-31' : undefined}
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[boxStyle({ focused, error }), styles.input]}
      />
    </Labelled>
  );
};

const styles = StyleSheet.create({
  input: {
    fontSize: fontSizeOf(theme.type.body.fontSize),
    width: '100%',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    outlineWidth: 0,
    fontFamily: 'System',
    color: theme.colors.text,
  },
});

export default WhenBox;
