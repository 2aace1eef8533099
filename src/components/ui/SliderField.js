import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { colors, sizes, spacing } from '../../theme';

/** A slider over the integers from `min` to `max`. Its buttons reach an exact value. */
export function SliderField({
  label,
  description,
  value,
  min,
  max,
  formatValue = String,
  onChange,
}) {
  const [draggedValue, setDraggedValue] = useState(null);

  function commitValue(newValue) {
    if (Math.round(newValue) !== value) onChange(Math.round(newValue));
    setDraggedValue(null);
  }

  // A screen reader changes the value without starting a drag.
  function handleValueChange(newValue) {
    if (draggedValue === null) commitValue(newValue);
    else setDraggedValue(Math.round(newValue));
  }

  return (
    <View>
      <Row style={styles.labelRow}>
        <Text variant="button">{label}</Text>
        <Text variant="bodyStrong" color="accentText" isTabular style={styles.value}>
          {formatValue(draggedValue ?? value)}
        </Text>
      </Row>
      <View style={styles.controls}>
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon="minus"
          variant="muted"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          // Only React Native's core components translate aria-label for the native view.
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onSlidingStart={setDraggedValue}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon="plus"
          variant="muted"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      {description && <Text variant="secondary">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { justifyContent: 'space-between' },
  value: { flexShrink: 0 },
  controls: { flexDirection: 'row', marginHorizontal: -spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
