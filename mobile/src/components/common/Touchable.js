// Anything that can be pressed: it has a role, shows the press, and answers the space bar.
import { Pressable } from 'react-native';

// A browser does this by itself only for buttons.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

const Touchable = ({ role = 'button', onPress, disabled, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={() => onPress()}
    onKeyDown={role === 'button' || disabled ? undefined : pressOnSpace(onPress)}
    style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    {...props}
  />
);

export default Touchable;
