import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/colors';

/** An orange glow from the parent's top right corner. */
export function CornerGlow({ radius, opacity }: { radius: number; opacity: number }) {
  const gradientId = useId();
  return (
    <View style={styles.corner}>
      <Svg width={radius} height={radius}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={BRAND_COLORS.primary} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={BRAND_COLORS.primary} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={BRAND_COLORS.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={radius} cy={0} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
