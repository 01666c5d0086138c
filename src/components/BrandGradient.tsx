import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { BRAND_COLORS } from '@/theme/colors';

/** Fills its parent with the orange gradient. */
export function BrandGradient({ borderRadius }: { borderRadius: number }) {
  return (
    <LinearGradient
      colors={BRAND_COLORS.primaryGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
