import { StyleSheet } from 'react-native';

import { useCardImage } from '../../hooks/useCards';
import { useIsOnline } from '../../hooks/useSync';
import { colors, imageAspectRatio, radii, spacing } from '../../theme';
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
      <Icon name={isError ? 'alert-circle' : 'download-cloud'} size="lg" color="accentText" />
      <Text variant="secondary" color="text" isCentered>
        {isError ? "This image can't be read" : pendingMessage}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: '100%',
    aspectRatio: imageAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.pill,
  },
});
