import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '@/text/errorText';
import { DARK_COLORS, type Tone } from '@/theme/colors';
import { GAP, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { Banner } from './Banner';

const MIN_VISIBLE_MS = 3_000;
const READING_MS_PER_CHARACTER = 55;

type ToastTone = Extract<Tone, 'success' | 'error' | 'pending'>;

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastBanner tone="success" message={text1} />,
  error: ({ text1 }) => <ToastBanner tone="error" message={text1} />,
  pending: ({ text1 }) => <ToastBanner tone="pending" message={text1} />,
};

export function showToast(tone: ToastTone, message: string): void {
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: tone, text1: message, visibilityTime });
}

export function showErrorToast(error: Error): void {
  showToast('error', describeError(error));
}

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={Math.max(useSafeAreaInsets().top, GAP)} />;
}

function ToastBanner({ tone, message }: { tone: ToastTone; message?: string }) {
  const backgroundColor = useThemeColors().tones[tone].background;
  if (!message) return null;
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Banner tone={tone} message={message} isAnnounced={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    // Covers a screen's header whole, so that no part of its title shows around the toast.
    minHeight: 62,
    marginHorizontal: 8,
    borderRadius: RADII.input,
    boxShadow: DARK_COLORS.cardShadow,
  },
});
