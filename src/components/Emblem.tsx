import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { BRAND_COLORS, type Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';

const SHORT_WINDOW_SCALE = 0.62;

interface EmblemProps {
  icon: IconName;
  size?: number;
  /** `accent` is the orange gradient with its glow. The other tones are flat. */
  tone?: Tone;
}

/** An icon inside concentric rings. It shrinks on short screens to leave room for the text. */
export function Emblem({ icon, size: fullSize = 190, tone = 'accent' }: EmblemProps) {
  const colors = useThemeColors();
  const { foreground, background } = colors.tones[tone];
  const animationProgress = useAnimatedFraction(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.85 + 0.15 * animationProgress.get() }],
  }));

  const size = useIsShortWindow() ? fullSize * SHORT_WINDOW_SCALE : fullSize;
  const isBrand = tone === 'accent';
  const ringColor = isBrand ? BRAND_COLORS.primary : foreground;
  const getDiameter = (fraction: number) => ({ width: size * fraction, height: size * fraction });

  return (
    <Animated.View
      aria-hidden
      style={[styles.ring, getDiameter(1), { borderColor: `${ringColor}24` }, scaleStyle]}
    >
      <View
        style={[
          styles.ring,
          getDiameter(0.76),
          {
            borderColor: `${ringColor}38`,
            backgroundColor: isBrand ? `${ringColor}17` : background,
          },
        ]}
      >
        <View
          style={[
            styles.disc,
            getDiameter(0.47),
            isBrand ? { boxShadow: BRAND_COLORS.primaryShadow } : { backgroundColor: foreground },
          ]}
        >
          {isBrand && <BrandGradient borderRadius={RADII.pill} />}
          <View>
            <Icon
              name={icon}
              size={size * 0.23}
              color={isBrand ? BRAND_COLORS.onPrimary : colors.card}
            />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
