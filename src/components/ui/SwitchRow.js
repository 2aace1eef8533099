import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './List';
import { useHaptics } from '../../hooks/useHaptics';
import { colors, durations, radii, spacing } from '../../theme';

const THUMB_SIZE = 20;

function SwitchTrack({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: durations.overlay }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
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
      accessory={<SwitchTrack isOn={isOn} />}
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
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
});
