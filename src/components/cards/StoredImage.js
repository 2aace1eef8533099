import { StyleSheet } from 'react-native';

import { useCardImage } from '../../hooks/useCards';
import { useIsOnline } from '../../hooks/useSync';
import { colors, radii, sizes, spacing } from '../../theme';
import { Column, Icon, Text } from '../ui';
import { ZoomableImage } from './ZoomableImage';

/** Decrypts an image into memory, downloading it first if this device does not have it yet. */
export function StoredImage({ id }) {
  const { data: base64, isError } = useCardImage(id);
  const pendingMessage = useIsOnline()
    ? 'Image is downloading'
    : "Image downloads when you're online";

  if (base64) return <ZoomableImage base64={base64} />;
  return (
    <Column gap="sm" style={styles.placeholder}>
      <Icon name={isError ? 'alert-circle' : 'download-cloud'} size="lg" />
      <Text variant="secondary" isCentered>
        {isError ? "This image can't be read" : pendingMessage}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    height: sizes.imagePreview,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.pill,
  },
});
