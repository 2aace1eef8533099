import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Asks for a time of day while it is mounted. Android has a system dialog. iOS has only an inline
 * wheel, which the caller presents through `renderSheet(control, getSelectedDate)`.
 */
export function TimePicker({ initialDate, onConfirm, onCancel, renderSheet }) {
  const [date, setDate] = useState(initialDate);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={date}
        onValueChange={(_, selectedDate) => onConfirm(selectedDate)}
        onDismiss={onCancel}
      />
    );
  }
  const wheel = (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="dark"
      value={date}
      onValueChange={(_, selectedDate) => setDate(selectedDate)}
    />
  );
  return renderSheet(wheel, () => date);
}
