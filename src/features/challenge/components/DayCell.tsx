import { type Challenge, formatInteger } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import type { DayProgress } from '@/features/steps/dayProgress';
import { formatWeekdayDate, getChallengeDate } from '@/text/dateText';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

const MARK_SIZE = 40;

const MARKS = {
  met: { icon: 'checkmark', tone: 'success' },
  missed: { icon: 'close', tone: 'error' },
  waiting: { icon: 'hourglass-outline', tone: 'pending' },
  /** A race day is neither met nor missed. */
  counted: { icon: 'footsteps', tone: 'accent' },
} as const;

interface DayCellProps {
  challenge: Challenge;
  day: DayProgress;
}

export function DayCell({ challenge, day }: DayCellProps) {
  const colors = useThemeColors();
  const date = getChallengeDate(challenge, day.dayIndex);
  const status = challenge.type === 'race' ? getRaceStatus(day) : day.status;
  const spokenValue = t(day.steps === null ? 'days.spokenNoSteps' : 'days.spoken', {
    date: formatWeekdayDate(date),
    count: day.steps ?? 0,
    status: t(`days.statuses.${status}`),
  });

  const renderMark = () => {
    if (status === 'open') {
      const fraction = (day.steps ?? 0) / challenge.goalSteps;
      return (
        <ProgressRing fraction={fraction} size={MARK_SIZE} strokeWidth={4}>
          <Icon name="footsteps" size={16} tone="accent" />
        </ProgressRing>
      );
    }
    if (status === 'future') {
      return (
        <View
          style={[styles.mark, styles.futureMark, { borderColor: `${colors.secondaryText}99` }]}
        >
          <AppText variant="caption" tone="neutral" allowFontScaling={false}>
            {date.date()}
          </AppText>
        </View>
      );
    }
    const { icon, tone } = MARKS[status];
    return (
      <View style={[styles.mark, { backgroundColor: colors.tones[tone].background }]}>
        <Icon name={icon} tone={tone} size={status === 'counted' ? 16 : 20} />
      </View>
    );
  };

  return (
    <View accessible role="img" aria-label={spokenValue} style={styles.cell}>
      <AppText
        variant="badge"
        tone={day.isToday ? 'accent' : 'neutral'}
        maxFontSizeMultiplier={1.5}
      >
        {day.isToday ? t('time.today') : date.format('ddd')}
      </AppText>
      {renderMark()}
      {status !== 'future' && (
        <AppText variant="badge" maxFontSizeMultiplier={1.5} style={styles.steps}>
          {day.steps === null ? t('common.noValue') : formatInteger(day.steps)}
        </AppText>
      )}
    </View>
  );
}

function getRaceStatus({ status, isToday }: DayProgress) {
  if (isToday) return 'open';
  return status === 'met' || status === 'missed' ? 'counted' : status;
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 5 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  futureMark: { borderWidth: 1, borderStyle: 'dashed' },
  steps: { fontSize: 11 },
});
