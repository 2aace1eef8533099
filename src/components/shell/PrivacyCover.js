import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import { BrandMark } from '../ui';

/** Covers the app in the background, so that no card shows before the lock check on return. */
export function PrivacyCover() {
  const isInBackground = useSession((state) => state.isInBackground);
  if (!isInBackground) return null;
  return (
    <View style={styles.cover} testID="privacy-cover">
      <BrandMark size="lg" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});
