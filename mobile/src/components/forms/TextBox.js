// A labelled text input. `kind` picks the keypad: email, phone, decimal, whole, signed, url or code.
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fontSizeOf, roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import Labelled, { boxStyle } from './Labelled';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
  // The decimal keypad has no minus sign.
  signed: AS_TYPED,
  url: { ...AS_TYPED, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
};

const TextBox = ({
  label,
  hideLabel,
  required,
  hint,
  error,
  kind,
  value,
  onChange,
  onFocus,
  onBlur,
  onSubmit,
  style,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, required, hint, error }}>
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={theme.colors.muted}
        style={[boxStyle({ focused, error }), styles.text, props.multiline && styles.tall, style]}
        {...KINDS[kind]}
        {...props}
      />
    </Labelled>
  );
};

const styles = StyleSheet.create({
  text: {
    fontSize: fontSizeOf(theme.type.body.fontSize),
    color: theme.colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: roomFor(96), paddingVertical: theme.space.sm, textAlignVertical: 'top' },
});

export default TextBox;
