import { Image, StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { colors, feedback, imageAspectRatio, radii } from '../../theme';
import { Touchable } from '../ui';
import { ImageViewer } from './ImageViewer';

const BACKDROP_BLUR_RADIUS = 20;

/** A data URI keeps the decrypted image out of the file system and the disk cache. */
export function ZoomableImage({ base64 }) {
  const viewer = useSheet();
  const source = { uri: `data:image/jpeg;base64,${base64}` };
  return (
    <View style={styles.frame}>
      <Image source={source} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <Touchable aria-label="Enlarge image" onPress={viewer.open} style={styles.image}>
        <Image source={source} resizeMode="contain" style={styles.image} />
      </Touchable>
      {viewer.isOpen && <ImageViewer source={source} onClose={viewer.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: imageAspectRatio,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.input,
  },
  // Fills the frame around an image of another aspect ratio.
  backdrop: { position: 'absolute', inset: 0, opacity: feedback.disabledOpacity },
  image: { flex: 1 },
});
