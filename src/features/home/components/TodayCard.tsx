import { type EpochMs, formatInteger } from '@stakewalk/domain';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Emblem } from '@/components/Emblem';
import { HeroCard } from '@/components/HeroCard';
import { ProgressRing } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { ConfirmStepsButton } from '@/features/challenge/components/ConfirmStepsButton';
import { CountedCaption } from '@/features/steps/components/CountedCaption';
import { formatCountdown } from '@/text/dateText';
import { DARK_COLORS } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';

import type { TodayFocus } from '../todayFocus';
import { describeTodayFocus } from '../todayText';

/** The ring takes half of the window's width after this many points of margins and gaps. */
const HERO_SPACING = 96;
const MAX_RING_SIZE = 156;
/** From this text scale on, the text goes below the ring. */
const STACKED_FONT_SCALE = 1.4;

export function TodayCard({ focus, nowMs }: { focus: TodayFocus; nowMs: EpochMs }) {
  const { fontScale } = useWindowDimensions();
  const { kind, today, days, participation } = focus;
  const { overline, title, message } = describeTodayFocus(focus, nowMs);
  const isStacked = fontScale >= STACKED_FONT_SCALE;

  return (
    <HeroCard>
      <View style={[styles.summary, !isStacked && styles.sideBySide]}>
        {today ? (
          <StepRing focus={focus} steps={today.steps} />
        ) : (
          <Emblem icon={kind === 'upcoming' ? 'calendar' : 'hourglass'} size={112} />
        )}
        <View style={[styles.text, !isStacked && styles.fill]}>
          <AppText variant="overline" tone={kind === 'met' ? 'success' : 'accent'}>
            {overline}
          </AppText>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText tone="neutral" style={styles.message}>
            {message}
          </AppText>
        </View>
      </View>
      {kind === 'confirm' && <ConfirmStepsButton participation={participation} days={days} />}
      {kind !== 'upcoming' && (
        <>
          <Divider />
          <Row isSpread>
            <CountedCaption days={days} nowMs={nowMs} />
            {today && (
              <AppText variant="caption" tone="neutral">
                {t('today.timeLeft', { duration: formatCountdown(today.endMs - nowMs) })}
              </AppText>
            )}
          </Row>
        </>
      )}
    </HeroCard>
  );
}

function StepRing({ focus, steps }: { focus: TodayFocus; steps: number | null }) {
  const size = Math.min((useWindowDimensions().width - HERO_SPACING) / 2, MAX_RING_SIZE);
  const { goalSteps } = focus.participation.challenge;
  const spokenValue =
    steps === null
      ? t('home.todayUnknown', { goalSteps })
      : t('home.todayProgress', { steps, goalSteps });
  return (
    <View accessible role="img" aria-label={spokenValue}>
      <ProgressRing
        fraction={(steps ?? 0) / goalSteps}
        size={size}
        strokeWidth={size * 0.085}
        color={focus.kind === 'met' ? DARK_COLORS.tones.success.foreground : undefined}
      >
        <AppText variant="title" allowFontScaling={false} style={{ fontSize: size * 0.185 }}>
          {steps === null ? t('common.noValue') : formatInteger(steps)}
        </AppText>
        <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.2} style={styles.unit}>
          {focus.kind === 'race' ? t('today.race.unit') : t('today.ofGoal', { goalSteps })}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: GUTTER },
  sideBySide: { flexDirection: 'row' },
  text: { gap: 4 },
  fill: { flex: 1 },
  message: { fontSize: 13, lineHeight: 19 },
  unit: { marginTop: -4 },
});
