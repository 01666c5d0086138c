import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { BRAND_COLORS } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  /** Replaces the orange gradient. */
  color?: string;
  children: ReactNode;
}

/** Decorative: the caller gives the spoken value. */
export function ProgressRing({ fraction, size, strokeWidth, color, children }: ProgressRingProps) {
  const colors = useThemeColors();
  const gradientId = useId();
  const progress = useAnimatedFraction(fraction);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1={1} y1={0} x2={0} y2={0}>
              <Stop offset={0} stopColor={BRAND_COLORS.ringGradient[0]} />
              <Stop offset={1} stopColor={BRAND_COLORS.ringGradient[1]} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color ?? `url(#${gradientId})`}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
