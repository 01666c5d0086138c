import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
}

export function Badge({ label, tone, icon, spokenLabel }: BadgeProps) {
  const backgroundColor = useThemeColors().tones[tone].background;
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="badge" tone={tone} aria-label={spokenLabel} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: 4, flexShrink: 1 },
  label: { flexShrink: 1 },
});
