import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { askForPosition, watchPosition } from '../services/position';
import { useAppActive } from './useAppActive';

/**
 * `{position, trouble, enable}` while the screen is in view. With `guiding` it asks for permission
 * and follows closely; otherwise it uses only a permission already given.
 */
export const usePosition = ({ guiding = false } = {}) => {
  const [state, setState] = useState({});
  const [askings, setAskings] = useState(0);
  const [focused, active] = [useIsFocused(), useAppActive()];
  const watching = focused && active && (askings > 0 || !guiding);

  const ask = (insist) =>
    askForPosition({ insist })
      .catch(() => {})
      .then(() => setAskings((count) => count + 1));
  useEffect(() => void (guiding && ask(false)), [guiding]);

  useEffect(() => {
    if (!watching) return undefined;
    let current = true;
    // In a tunnel, the last position is better than none.
    const report = ({ position, trouble }) =>
      current &&
      setState((last) => ({
        trouble,
        position: trouble === 'unavailable' ? last.position : position,
      }));
    const watch = watchPosition(report, { precise: guiding });
    return () => {
      current = false;
      watch.then((stop) => stop());
    };
  }, [watching, guiding, askings]);

  return { ...state, enable: () => ask(true) };
};
