import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { BrandGradient } from './BrandGradient';

/** Decorative: the text beside it gives the value. `color` replaces the orange gradient. */
export function ProgressBar({ fraction, color }: { fraction: number; color?: string }) {
  const colors = useThemeColors();
  const progress = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, widthStyle]}>
        {!color && <BrandGradient borderRadius={RADII.pill} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
