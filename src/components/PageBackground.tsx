import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { CornerGlow } from './CornerGlow';

/** Fills the window with the page color and its glow, and keeps `children` below the status bar. */
export function PageBackground({ children }: { children: ReactNode }) {
  const colors = useThemeColors();
  const paddingTop = Math.max(useSafeAreaInsets().top, GAP);
  return (
    <View style={[styles.page, { backgroundColor: colors.page, paddingTop }]}>
      <CornerGlow radius={380} opacity={colors.isDark ? 0.22 : 0.16} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
