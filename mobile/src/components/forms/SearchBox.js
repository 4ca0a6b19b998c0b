// A search input that reports what was typed once the typing pauses.
// Children stand beside it, or under it where that would squeeze it.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { roomFor } from '../../utils/textSize';
import Row from '../common/Row';
import TextBox from './TextBox';

const PAUSE_MS = 200;

const SearchBox = ({ label, initial = '', onSearch, children }) => {
  const [typed, setTyped] = useState(initial);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const change = (text) => {
    setTyped(text);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
  };
  return (
    <Row wrap>
      <View style={styles.box}>
        <TextBox
          hideLabel
          label={label}
          placeholder={label}
          inputMode="search"
          autoCorrect={false}
          maxLength={200}
          value={typed}
          onChange={change}
        />
      </View>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({ box: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(150) } });

export default SearchBox;
