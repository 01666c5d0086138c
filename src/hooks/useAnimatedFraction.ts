import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '@/theme/metrics';

/** Starts at 0 and animates to `fraction`, limited to 1. Reduced motion skips the animation. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: MOTION.durationMs, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(Math.min(fraction, 1), timing));
  }, [fraction, progress]);
  return progress;
}
