import Constants from 'expo-constants';
import { router } from 'expo-router';

import { AccountSettings } from '../../../components/settings/AccountSettings';
import { DataSettings } from '../../../components/settings/DataSettings';
import { ReminderSettings } from '../../../components/settings/ReminderSettings';
import { SecuritySettings } from '../../../components/settings/SecuritySettings';
import { StudySettings } from '../../../components/settings/StudySettings';
import {
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  TabHeader,
  Text,
} from '../../../components/ui';
import { useSettings } from '../../../hooks/useSettings';

export default function SettingsScreen() {
  const settingsQuery = useSettings();
  return (
    <Screen hasTabBar header={<TabHeader title="Settings" />}>
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <StudySettings settings={settings} />
            <ReminderSettings settings={settings} />
          </>
        )}
      </QueryView>
      <SecuritySettings />
      <DataSettings />
      <Section title="Privacy">
        <ListGroup>
          <ListRow
            icon="eye-off"
            label="No ads, no tracking"
            description="What we can and can't see"
            onPress={() => router.push('/privacy')}
          />
        </ListGroup>
      </Section>
      <AccountSettings />
      <Text variant="secondary" isCentered>
        Hushcards {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
