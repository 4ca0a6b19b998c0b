// Anything that can be pressed: it has a role, shows the press, and answers the space bar.
// With `singleTap`, it ignores the second half of a double tap.
import { Pressable } from 'react-native';
import { isSecondTap } from '../../utils/doubleTap';

// A browser does this by itself only for buttons.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

const Touchable = ({ role = 'button', onPress, singleTap, disabled, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={(event) => (isSecondTap(event?.nativeEvent) && singleTap) || onPress()}
    onKeyDown={role === 'button' || disabled ? undefined : pressOnSpace(onPress)}
    style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    {...props}
  />
);

export default Touchable;
