// A search input that reports what was typed once the typing pauses.
import { useEffect, useRef, useState } from 'react';
import TextBox from './TextBox';

const PAUSE_MS = 200;

const SearchBox = ({ label, initial = '', onSearch }) => {
  const [typed, setTyped] = useState(initial);
  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), []);

  const change = (text) => {
    setTyped(text);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
  };
  return (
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
  );
};

export default SearchBox;
