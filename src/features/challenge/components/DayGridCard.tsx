import type { EpochMs } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { CountedCaption } from '@/features/steps/components/CountedCaption';
import { type DayProgress, type DayStatus, sumDaySteps } from '@/features/steps/dayProgress';
import type { Participation } from '@/services/participationService';
import { joinPhrases } from '@/text/challengeText';

import { DayCell } from './DayCell';

const WEEK_LENGTH = 7;
const NARROW_COLUMN_COUNT = 4;
/** Seven columns need this window width at the default text size. */
const MIN_WEEK_WIDTH = 350;

interface DayGridCardProps {
  participation: Participation;
  days: DayProgress[];
  nowMs: EpochMs;
}

export function DayGridCard({
  participation: { entry, challenge },
  days,
  nowMs,
}: DayGridCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = width / fontScale >= MIN_WEEK_WIDTH ? WEEK_LENGTH : NARROW_COLUMN_COUNT;
  const columnCount = Math.min(days.length, maxColumnCount);
  const hasStarted = days.some((day) => day.status !== 'future');
  const summary =
    challenge.type === 'race' && hasStarted
      ? t('days.total', { steps: sumDaySteps(days) })
      : summarizeDays(days);

  return (
    <Card title={t('days.title')} summary={summary}>
      <View style={styles.grid}>
        {days.map((day) => (
          <View key={day.dayIndex} style={{ width: `${Math.floor(1_000 / columnCount) / 10}%` }}>
            <DayCell challenge={challenge} day={day} />
          </View>
        ))}
      </View>
      {hasStarted && entry.outcome === null && <CountedCaption days={days} nowMs={nowMs} />}
    </Card>
  );
}

function summarizeDays(days: DayProgress[]): string {
  const describeCount = (key: 'met' | 'missed' | 'waiting' | 'toGo', statuses: DayStatus[]) => {
    const dayCount = days.filter((day) => statuses.includes(day.status)).length;
    return dayCount > 0 && t(`days.summary.${key}`, { dayCount });
  };
  return joinPhrases(
    describeCount('met', ['met']),
    describeCount('missed', ['missed']),
    describeCount('waiting', ['waiting']),
    describeCount('toGo', ['open', 'future']),
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -6 },
});
