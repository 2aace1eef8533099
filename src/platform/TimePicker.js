import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { logError } from '../lib/logging';

// The library's Android component reopens its dialog whenever a callback changes identity, which
// resets the selection. Its imperative API does not.
function TimeDialog({ initialDate, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const [value] = useState(initialDate);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      onValueChange: (_, selectedDate) => confirmDate(selectedDate),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time').catch(logError);
    };
  }, [value]);

  return null;
}

function TimeWheel({ initialDate, renderSheet }) {
  const [date, setDate] = useState(initialDate);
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

/**
 * Asks for a time of day while it is mounted. Android has a system dialog, which ends in
 * `onConfirm(date)` or `onCancel()`. iOS has only an inline wheel, which the caller presents through
 * `renderSheet(control, getSelectedDate)`.
 */
export function TimePicker(props) {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}
