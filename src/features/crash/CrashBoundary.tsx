import { hide as hideSplashScreen } from 'expo-splash-screen';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { PageBackground } from '@/components/PageBackground';
import { StatusView } from '@/components/StatusView';
import { SupportButton } from '@/components/SupportButton';
import { useServices } from '@/context/ServicesContext';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { getUserStorageKey } from '@/services/userStorage';
import { GUTTER } from '@/theme/metrics';

interface CrashBoundaryProps {
  userId: string | null;
  children: ReactNode;
}

/** Reports a rendering error and offers Restart, which mounts `children` again. */
export function CrashBoundary({ userId, children }: CrashBoundaryProps) {
  const { crashReporter, storage } = useServices();
  // Cached data may have caused the error, and would cause it again after the restart.
  const removeCache = () => {
    if (userId) void storage.removeItem(getUserStorageKey(userId, 'queryCache'));
  };
  return (
    <ErrorBoundary
      FallbackComponent={CrashView}
      onError={(error) => {
        crashReporter.reportError(error);
        hideSplashScreen();
      }}
      onReset={removeCache}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashView({ resetErrorBoundary }: FallbackProps) {
  const paddingBottom = useBottomClearance();
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <StatusView icon="bandage" title={t('crash.title')} message={t('crash.message')}>
          <Button icon="refresh" label={t('crash.restart')} onPress={resetErrorBoundary} />
          <SupportButton />
        </StatusView>
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
