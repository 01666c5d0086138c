import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { GAP, MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
  pending: 'time',
  warning: 'warning',
  neutral: 'information-circle',
};

export interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Has screen readers speak the banner when it appears. An error is always spoken. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner(props: BannerProps) {
  const { tone, message, title, icon, action, isAnnounced = tone === 'error' } = props;
  const backgroundColor = useThemeColors().tones[tone].background;

  useEffect(() => {
    if (isAnnounced)
      AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  }, [isAnnounced, title, message]);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View style={styles.body}>
        {title && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant={title ? 'caption' : 'label'} tone={tone}>
          {message}
        </AppText>
        {action && (
          <TapTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </TapTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    borderRadius: RADII.input,
    paddingHorizontal: 14,
    paddingVertical: GAP,
  },
  body: { flex: 1, gap: 2, paddingTop: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -10, marginTop: -4 },
  actionLabel: { textDecorationLine: 'underline' },
});
