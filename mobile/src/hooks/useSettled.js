import { useEffect, useState } from 'react';

/** `value`, once it has stopped changing: for looking things up as someone types. */
export const useSettled = (value, pauseMs = 250) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
};
