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
} from '../components/ui';

export default function WelcomeScreen() {
  const footer = (
    <>
      <Button label="Create account" onPress={() => router.push('/sign-up')} />
      <Button label="Sign in" variant="link" onPress={() => router.push('/sign-in')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Row gap="xs" style={styles.brand}>
        <BrandMark size={40} />
        <Text variant="heading">Hushcards</Text>
      </Row>
      <Column gap="xl" style={styles.body}>
        <Illustration icon="lock" />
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
            description="Each card returns before you forget it."
          />
          <Feature
            icon="eye-off"
            title="No ads, no tracking"
            description="Just you and what you're learning."
          />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { justifyContent: 'center' },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 330,
  },
});
