import { type EpochMs, formatInteger, type Participant } from '@stakewalk/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { useUserId } from '@/context/SessionContext';
import { describeAge } from '@/text/dateText';
import { BRAND_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { getRank } from '../participantService';
import { describeCountedAt } from './ParticipantRow';

export const PODIUM_SIZE = 3;

/** The leader stands in the middle. */
const DISPLAY_ORDER = [1, 0, 2];
const PEDESTAL_HEIGHTS = [72, 52, 40];

/** The first three of `participants`, or as many as there are. */
export function Podium({ participants, nowMs }: { participants: Participant[]; nowMs: EpochMs }) {
  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.flatMap((index) => participants[index] ?? []).map((participant) => (
        <PodiumColumn
          key={participant.userId}
          participant={participant}
          rank={getRank(participants, participant)}
          nowMs={nowMs}
        />
      ))}
    </View>
  );
}

interface PodiumColumnProps {
  participant: Participant;
  rank: number;
  nowMs: EpochMs;
}

function PodiumColumn({ participant, rank, nowMs }: PodiumColumnProps) {
  const colors = useThemeColors();
  const { userId, displayName, countedAt } = participant;
  const isSelf = userId === useUserId();
  const name = isSelf ? t('participants.you') : displayName;
  const steps = participant.totalSteps ?? 0;
  const pedestalColor = rank === 1 ? BRAND_COLORS.primary : colors.secondaryText;
  const counted = describeCountedAt(countedAt, nowMs);

  return (
    <View
      accessible
      aria-label={t('race.podiumLabel', { rank, name, steps, counted })}
      style={styles.column}
    >
      <View style={[styles.medalRing, { borderColor: BRAND_COLORS.medals[rank - 1] }]}>
        <Avatar name={displayName} size={rank === 1 ? 70 : 56} />
      </View>
      <AppText variant="label" tone={isSelf ? 'accent' : undefined} numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.5}>
        {formatInteger(steps)}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered maxFontSizeMultiplier={1.3}>
        {countedAt === null ? t('race.notCounted') : describeAge(countedAt, nowMs)}
      </AppText>
      <LinearGradient
        colors={[`${pedestalColor}${rank === 1 ? '8C' : '40'}`, `${pedestalColor}00`]}
        style={[styles.pedestal, { height: PEDESTAL_HEIGHTS[rank - 1] }]}
      >
        <AppText variant="heading" maxFontSizeMultiplier={1.3}>
          {rank}
        </AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 8 },
  column: { flex: 1, maxWidth: 150, alignItems: 'center' },
  medalRing: { borderRadius: RADII.pill, borderWidth: 2, padding: 3, marginBottom: 6 },
  pedestal: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 6,
    borderTopLeftRadius: RADII.input,
    borderTopRightRadius: RADII.input,
  },
});
