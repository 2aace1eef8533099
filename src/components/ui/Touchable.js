import { Pressable, StyleSheet } from 'react-native';

import { feedback, sizes } from '../../theme';

/** The base of every control: a minimum touch target that shows when it is pressed. */
export function Touchable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: feedback.pressedOpacity, transform: [{ scale: feedback.pressedScale }] },
});
