import { Pressable } from 'react-native';
import { DISABLED_STYLE, PRESSED_STYLE } from './theme/tokens.js';

/** A Pressable with the button role and the app's pressed and disabled looks. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
      {...pressableProps}
    />
  );
}
