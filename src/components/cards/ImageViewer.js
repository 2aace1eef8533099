import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { IconButton, Overlay, useModalBehavior } from '../ui';

const MAX_SCALE = 5;

export function ImageViewer({ source, onClose }) {
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  useModalBehavior(true, onClose);

  const pinchGesture = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onFinalize(() => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label="Image"
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
          <View collapsable={false} style={styles.image}>
            <Animated.Image
              source={source}
              resizeMode="contain"
              style={[styles.image, imageStyle]}
            />
          </View>
        </GestureDetector>
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton label="Close" icon="x" variant="secondary" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.page },
  image: { flex: 1 },
  closeButton: { position: 'absolute', right: spacing.lg },
});
