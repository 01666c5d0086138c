import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '@/theme/colors';
import { GAP, RADII } from '@/theme/metrics';
import { DarkSurfaceContext } from '@/theme/useThemeColors';

import { CornerGlow } from './CornerGlow';

/** A screen's main card. It has the dark colors in both modes. */
export function HeroCard({ children }: { children: ReactNode }) {
  return (
    <DarkSurfaceContext value>
      <View style={styles.card}>
        <CornerGlow radius={230} opacity={0.3} />
        {children}
      </View>
    </DarkSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: DARK_COLORS.card,
    borderColor: DARK_COLORS.border,
    borderWidth: 1,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    padding: 18,
    gap: GAP,
  },
});
