import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './CrashScreen';
import { PrivacyCover } from './PrivacyCover';
import { ToastProvider } from './ToastProvider';
import { RuntimeContext } from '../../hooks/useRuntime';
import { useStartup } from '../../hooks/useStartup';
import { colors } from '../../theme';

SplashScreen.preventAutoHideAsync();

export function AppProviders({ services, children }) {
  const { runtime, error, retryStartup } = useStartup(services);

  useEffect(() => {
    if (runtime || error) SplashScreen.hide();
  }, [runtime, error]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          {error && <CrashScreen error={error} retry={retryStartup} />}
          {runtime && (
            <RuntimeContext value={runtime}>
              <ToastProvider>{children}</ToastProvider>
              <PrivacyCover />
            </RuntimeContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
