import './text/i18n';

import { Comfortaa_500Medium } from '@expo-google-fonts/comfortaa/500Medium';
import { Comfortaa_700Bold } from '@expo-google-fonts/comfortaa/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/ToastHost';
import { IncomingLinkProvider } from './context/IncomingLinkContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionScope } from './context/SessionContext';
import { CrashBoundary } from './features/crash/CrashBoundary';
import { useDeviceSignals } from './hooks/useDeviceSignals';
import { useSignedInUserId } from './hooks/useSignedInUserId';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import type { AppServices } from './services/appServices';

// The first screen hides the splash, so that no empty frame shows while the cache is restored.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts({
    Comfortaa_500Medium,
    Comfortaa_700Bold,
    ...Ionicons.font,
  });
  const userId = useSignedInUserId(services);
  const isReady = (areFontsLoaded || fontError !== null) && userId !== undefined;

  useDeviceSignals(services.connectivity);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <IncomingLinkProvider>
              <CrashBoundary userId={userId}>
                <SessionScope key={userId} userId={userId}>
                  {userId ? <SignedInNavigator /> : <SignedOutNavigator />}
                </SessionScope>
              </CrashBoundary>
            </IncomingLinkProvider>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
