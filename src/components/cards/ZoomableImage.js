import { Image, StyleSheet } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { colors, radii, sizes } from '../../theme';
import { Touchable } from '../ui';
import { ImageViewer } from './ImageViewer';

/** A data URI keeps the decrypted image out of the file system and the disk cache. */
export function ZoomableImage({ base64 }) {
  const viewer = useSheet();
  const source = { uri: `data:image/jpeg;base64,${base64}` };
  return (
    <>
      <Touchable aria-label="Enlarge image" onPress={viewer.open}>
        <Image source={source} resizeMode="contain" style={styles.image} />
      </Touchable>
      {viewer.isOpen && <ImageViewer source={source} onClose={viewer.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    height: sizes.imagePreview,
    borderRadius: radii.row,
    backgroundColor: colors.input,
  },
});
