// The one-time code, a digit to a box.
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { CODE_LENGTH } from '#domain/accounts/policy.js';
import theme from '../../utils/theme';
import Labelled from './Labelled';

const CodeBoxes = ({ label, error, value, onChange }) => {
  const boxes = useRef();
  useEffect(() => {
    if (!value) boxes.current.clear();
  }, [value]);
  // A box takes a whole pasted code, which the library would cut to its first digit.
  const spread = (typed) => {
    const digits = typed.replace(/\D/g, '').slice(-CODE_LENGTH);
    if (typed.length > 1) boxes.current.setValue(digits, digits.length === CODE_LENGTH);
  };
  return (
    <Labelled {...{ label, error }}>
      <OtpInput
        ref={boxes}
        autoFocus
        inputCount={CODE_LENGTH}
        maxLength={CODE_LENGTH + 1}
        selectTextOnFocus
        aria-label={`${label} digit`}
        autoComplete="one-time-code"
        handleTextChange={onChange}
        handleCellTextChange={spread}
        tintColor={theme.tones.info.solid}
        offTintColor={theme.tones[error ? 'danger' : 'neutral'].solid}
        containerStyle={styles.row}
        textInputStyle={styles.box}
      />
    </Labelled>
  );
};

const styles = StyleSheet.create({
  row: { gap: theme.space.sm },
  box: {
    flex: 1,
    minWidth: 0,
    height: 64,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    color: theme.colors.text,
  },
});

export default CodeBoxes;
