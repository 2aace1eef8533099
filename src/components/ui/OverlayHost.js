import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useToast } from '../../hooks/useToast';

const OverlayCountContext = createContext(null);

/**
 * Draws overlays above its children. They are views, not native modals, so a sheet or a system
 * picker can open while another sheet closes, and the privacy cover hides them too.
 */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/** While `isOpen`, hides the screen from screen readers and sends Android's back to `onClose`. */
export function useModalBehavior(isOpen, onClose) {
  const setOverlayCount = use(OverlayCountContext);
  const { hideToast } = useToast();

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    hideToast();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, hideToast, setOverlayCount]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
