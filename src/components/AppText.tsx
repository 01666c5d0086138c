import { createContext, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

/** Display sizes are large already, so they grow less than the system's text setting asks. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { amount: 1.15, title: 1.4 };

/** Lowered in areas that cannot scroll, such as a screen's footer. */
export const MaxFontScaleContext = createContext(2);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is the secondary text color. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', tone, isCentered, style, ...props }: AppTextProps) {
  const colors = useThemeColors();
  const color = tone ? colors.tones[tone].foreground : colors.text;
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      style={[TEXT_STYLES[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
