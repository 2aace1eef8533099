import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './List';
import { useHaptics } from '../../hooks/useHaptics';
import { colors, durations, feedback, radii, spacing } from '../../theme';

const THUMB_SIZE = 20;

function SwitchTrack({ isOn, isDisabled }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: durations.overlay }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A ListRow that is a switch as a whole, for a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const haptics = useHaptics();

  function toggleValue() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchTrack isOn={isOn} isDisabled={rowProps.disabled} />}
      onPress={toggleValue}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: (THUMB_SIZE + spacing.xs) * 2,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: feedback.disabledOpacity },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
});
