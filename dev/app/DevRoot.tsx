import { Suspense, use } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';

import type { DevRuntime } from './createDevRuntime';
import { DevPanel } from './panel/DevPanel';
import { ProviderSheet } from './ProviderSheet';

interface DevRootProps {
  runtimePromise: Promise<DevRuntime>;
}

export function DevRoot({ runtimePromise }: DevRootProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Suspense>
          <AppWithFakes runtimePromise={runtimePromise} />
        </Suspense>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppWithFakes({ runtimePromise }: DevRootProps) {
  const runtime = use(runtimePromise);
  return (
    <>
      <App services={runtime.services} />
      <ProviderSheet sheetStore={runtime.context.sheetStore} />
      <DevPanel runtime={runtime} />
    </>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
