import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  BrandMark,
  Button,
  Column,
  Feature,
  Illustration,
  Intro,
  Row,
  Screen,
  Text,
  useIsCompact,
} from '../components/ui';
import { sizes, spacing } from '../theme';

export default function WelcomeScreen() {
  const isCompact = useIsCompact();
  const footer = (
    <>
      <Button label="Create account" onPress={() => router.navigate('/sign-up')} />
      <Button label="Sign in" variant="link" onPress={() => router.navigate('/sign-in')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Row gap="xs" style={styles.brand}>
        <BrandMark size="sm" />
        <Text variant="heading">Hushcards</Text>
      </Row>
      <Column gap="xl" style={styles.body}>
        {!isCompact && <Illustration icon="lock" />}
        <Intro title={'Remember more.\nKeep it to yourself.'} isCentered />
        <Column gap="lg">
          <Feature
            icon="lock"
            title="Only you can read your cards"
            description="They're encrypted on your phone."
          />
          <Feature
            icon="clock"
            title="Review at the right moment"
            description="Cards return before you forget."
          />
          <Feature
            icon="eye-off"
            title="No ads, no tracking"
            description="Just you and what you learn."
          />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: spacing.sm, justifyContent: 'center' },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.introMaxWidth,
  },
});
