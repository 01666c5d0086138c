import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useThemeColors } from '@/theme/useThemeColors';

import { PageBackground } from './PageBackground';

/** The page of a screen in a navigator. The focused one sets the status bar's style. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { isDark } = useThemeColors();
  return (
    <PageBackground>
      {useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {children}
    </PageBackground>
  );
}
