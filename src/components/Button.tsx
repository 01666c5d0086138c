import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { BRAND_COLORS, type ThemeColors } from '@/theme/colors';
import { BUTTON_HEIGHT, GUTTER, MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isBusy = false } = props;
  const { color, surface } = getAppearance(variant, isDisabled, useThemeColors());
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      {variant === 'primary' && !isDisabled && <BrandGradient borderRadius={RADII.button} />}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={color} />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <AppText
          variant={variant === 'text' ? 'label' : 'button'}
          isCentered
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      </View>
    </TapTarget>
  );
}

function getAppearance(
  variant: ButtonVariant,
  isDisabled: boolean,
  { tones, ...colors }: ThemeColors,
): { color: string; surface: ViewStyle } {
  if (variant === 'text') {
    const color = tones[isDisabled ? 'neutral' : 'accent'].foreground;
    return { color, surface: { minHeight: MIN_TOUCH_SIZE } };
  }
  if (isDisabled)
    return { color: colors.secondaryText, surface: { backgroundColor: colors.track } };
  switch (variant) {
    case 'primary':
      return { color: BRAND_COLORS.onPrimary, surface: { boxShadow: BRAND_COLORS.primaryShadow } };
    case 'secondary':
      return {
        color: colors.text,
        surface: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
      };
    case 'destructive':
      return {
        color: tones.error.foreground,
        surface: { backgroundColor: tones.error.background },
      };
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.button,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
