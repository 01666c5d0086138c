import { t } from 'i18next';
import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GAP, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Card } from './Card';
import { HeroCard } from './HeroCard';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

const PULSE_MS = 800;

export type PlaceholderShape = 'hero' | 'card' | 'rows';

/** Stands for content that is loading, with one card for each element of `shapes`. */
export function Placeholder({ shapes }: { shapes: PlaceholderShape[] }) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {shapes.map((shape, index) => (
        <PlaceholderCard key={index} shape={shape} />
      ))}
    </View>
  );
}

function PlaceholderCard({ shape }: { shape: PlaceholderShape }) {
  const row = (
    <Row style={shape === 'rows' && styles.groupedRow}>
      <PulsingBar width={42} height={42} />
      <View style={styles.lines}>
        <PulsingBar width="65%" />
        <PulsingBar width="40%" />
      </View>
    </Row>
  );
  switch (shape) {
    case 'hero':
      return (
        <HeroCard>
          <PulsingBar width="35%" height={22} />
          <PulsingBar width="75%" height={34} />
          <PulsingBar width="50%" />
          <PulsingBar height={44} />
        </HeroCard>
      );
    case 'card':
      return (
        <Card>
          {row}
          <PulsingBar />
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

function PulsingBar({ width, height = 11 }: { width?: DimensionValue; height?: number }) {
  const backgroundColor = useThemeColors().track;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.bar, { width, height, backgroundColor }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  groupedRow: { paddingVertical: 11 },
  lines: { flex: 1, gap: 10 },
  bar: { borderRadius: RADII.tile },
});
