import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MOTION } from '@/theme/metrics';

const PRESSED_OPACITY = 0.85;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TapTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button by default, which shrinks and dims while it is pressed. */
export function TapTarget({ style, ...props }: TapTargetProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - MOTION.pressScale) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, MOTION.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
