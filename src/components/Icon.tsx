import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: screen readers skip it, so the text or control around it carries the meaning. */
export function Icon({ name, size = 20, tone, color }: IconProps) {
  const colors = useThemeColors();
  const toneColor = tone ? colors.tones[tone].foreground : colors.text;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
