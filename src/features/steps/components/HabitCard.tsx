import type { ChallengeType } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BrandGradient } from '@/components/BrandGradient';
import { Card } from '@/components/Card';
import { IconCaption } from '@/components/IconCaption';
import { useThemeColors } from '@/theme/useThemeColors';

import { useStepHistory } from '../hooks/useStepHistory';
import { countDaysReached, hasEnoughHistory, isGoalAboveHabit } from '../stepHabit';

const CHART_HEIGHT = 60;
const BAR_RADIUS = 5;

/** The user's last 14 days against a goal. Renders nothing while steps cannot be read. */
export function HabitCard({ type, goalSteps }: { type: ChallengeType; goalSteps: number }) {
  const history = useStepHistory();
  if (!history) return null;
  if (!hasEnoughHistory(history)) {
    return (
      <Card title={t('habit.title')}>
        <AppText tone="neutral">{t('habit.tooLittleHistory')}</AppText>
      </Card>
    );
  }
  const dayCount = countDaysReached(history, goalSteps);
  return (
    <Card title={t('habit.title')} summary={t('habit.reached', { dayCount, goalSteps })}>
      <HabitChart history={history} goalSteps={goalSteps} />
      {type !== 'race' && isGoalAboveHabit(history, goalSteps) && (
        <Banner tone="warning" message={t('habit.warning')} />
      )}
      <IconCaption icon="lock-closed">{t('habit.private')}</IconCaption>
    </Card>
  );
}

function HabitChart({ history, goalSteps }: { history: number[]; goalSteps: number }) {
  const colors = useThemeColors();
  const pointsPerStep = CHART_HEIGHT / Math.max(goalSteps, ...history);
  const dayCount = countDaysReached(history, goalSteps);
  return (
    <View
      accessible
      role="img"
      aria-label={t('habit.hint', { dayCount, goalSteps })}
      style={styles.chart}
    >
      {history.map((steps, index) => (
        <View
          key={index}
          style={[styles.bar, { height: steps * pointsPerStep, backgroundColor: colors.track }]}
        >
          {steps >= goalSteps && <BrandGradient borderRadius={BAR_RADIUS} />}
        </View>
      ))}
      <View style={[styles.goalLine, { bottom: goalSteps * pointsPerStep - 1 }]}>
        <Svg width="100%" height={2}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.text} strokeDasharray="3 3" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, minHeight: 4, borderRadius: BAR_RADIUS },
  goalLine: { position: 'absolute', left: 0, right: 0, opacity: 0.7 },
});
