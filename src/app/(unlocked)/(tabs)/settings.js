import Constants from 'expo-constants';
import { router } from 'expo-router';

import { AccountSettings } from '../../../components/settings/AccountSettings';
import { DataSettings } from '../../../components/settings/DataSettings';
import { ReminderSettings } from '../../../components/settings/ReminderSettings';
import { SecuritySettings } from '../../../components/settings/SecuritySettings';
import { StudySettings } from '../../../components/settings/StudySettings';
import { FirstDownloadBanner } from '../../../components/sync/FirstDownloadBanner';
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
import { useIsFirstDownload } from '../../../hooks/useSync';

export default function SettingsScreen() {
  const settingsQuery = useSettings();
  // A change made before the account's settings arrive would replace them with the defaults.
  const isFirstDownload = useIsFirstDownload();
  return (
    <Screen hasTabBar header={<TabHeader title="Settings" />}>
      {isFirstDownload ? (
        <FirstDownloadBanner message="Your study and reminder settings arrive with them." />
      ) : (
        <QueryView query={settingsQuery}>
          {(settings) => (
            <>
              <StudySettings settings={settings} />
              <ReminderSettings settings={settings} />
            </>
          )}
        </QueryView>
      )}
      <SecuritySettings />
      <DataSettings />
      <Section title="Privacy">
        <ListGroup>
          <ListRow
            icon="eye-off"
            label="No ads, no tracking"
            description="What we can and can't see"
            onPress={() => router.navigate('/privacy')}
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
