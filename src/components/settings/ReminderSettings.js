import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useReminderPermission, useUpdateSettings } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { getDeliveryTime } from '../../lib/reminders/reminderPlan';
import { Button, Icon, ListGroup, ListRow, Section, Sheet, SheetBody, SwitchRow } from '../ui';

export function ReminderSettings({ settings: { reminderEnabled, reminderTime } }) {
  const { TimePicker, clock, openSystemSettings } = useRuntime();
  const updateSettings = useUpdateSettings();
  const isDenied = useReminderPermission().data === 'denied';
  const timeSheet = useSheet();
  const reminderDate = new Date(getDeliveryTime(reminderTime, clock.now()));

  function saveTime(date) {
    timeSheet.close();
    updateSettings.mutate({ reminderTime: format(date, 'HH:mm') });
  }

  function renderTimeSheet(control, getSelectedDate) {
    return (
      <Sheet sheet={timeSheet} title="Reminder time">
        <SheetBody footer={<Button label="Set time" onPress={() => saveTime(getSelectedDate())} />}>
          <View style={styles.picker}>{control}</View>
        </SheetBody>
      </Sheet>
    );
  }

  return (
    <Section title="Reminder">
      <ListGroup>
        <SwitchRow
          icon="bell"
          label="Daily reminder"
          description="Only when cards are due"
          isOn={reminderEnabled}
          onChange={(isOn) => updateSettings.mutate({ reminderEnabled: isOn })}
        />
        {reminderEnabled && isDenied && (
          <ListRow
            icon="bell-off"
            label="Enable in system settings"
            description="Notifications are off for Hushcards"
            isDestructive
            accessory={<Icon name="external-link" />}
            onPress={openSystemSettings}
          />
        )}
        {reminderEnabled && (
          <ListRow
            icon="clock"
            label="Time"
            value={reminderDate.toLocaleTimeString(undefined, {
              hour: 'numeric',
              minute: '2-digit',
            })}
            onPress={timeSheet.open}
          />
        )}
      </ListGroup>
      {timeSheet.isOpen && (
        <TimePicker
          initialDate={reminderDate}
          onConfirm={saveTime}
          onCancel={timeSheet.close}
          renderSheet={renderTimeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
