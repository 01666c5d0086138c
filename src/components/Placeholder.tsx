import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DARK_COLORS } from '@/theme/colors';
import { GAP, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Card } from './Card';
import { HeroCard } from './HeroCard';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

const PULSE_MS = 800;

export type PlaceholderShape = 'hero' | 'card' | 'rows';

/** Stands for content that is loading, with one block for each element of `shapes`. */
export function Placeholder({ shapes }: { shapes: PlaceholderShape[] }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, pulseStyle]}
    >
      {shapes.map((shape, index) => (
        <PlaceholderBlock key={index} shape={shape} />
      ))}
    </Animated.View>
  );
}

function PlaceholderBlock({ shape }: { shape: PlaceholderShape }) {
  const fill = { backgroundColor: useThemeColors().track };
  const row = (
    <Row style={shape === 'rows' && styles.groupedRow}>
      <View style={[styles.tile, fill]} />
      <View style={styles.lines}>
        <View style={[styles.line, fill, { width: '65%' }]} />
        <View style={[styles.line, fill, { width: '40%' }]} />
      </View>
    </Row>
  );
  switch (shape) {
    case 'hero':
      return (
        <HeroCard>
          <View style={[styles.heroLine, { width: '35%', height: 22 }]} />
          <View style={[styles.heroLine, { width: '75%', height: 34 }]} />
          <View style={[styles.heroLine, { width: '50%', height: 14 }]} />
          <View style={[styles.heroLine, { height: 44 }]} />
        </HeroCard>
      );
    case 'card':
      return (
        <Card>
          {row}
          <View style={[styles.line, fill]} />
        </Card>
      );
    case 'rows':
      return (
        <RowGroup>
          {row}
          {row}
          {row}
        </RowGroup>
      );
  }
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  groupedRow: { paddingVertical: 11 },
  tile: { width: 42, height: 42, borderRadius: RADII.tile },
  lines: { flex: 1, gap: 10 },
  line: { height: 11, borderRadius: RADII.pill },
  heroLine: { borderRadius: RADII.tile, backgroundColor: DARK_COLORS.track },
});
