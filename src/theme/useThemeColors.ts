import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

/** True inside surfaces that are dark in both modes, such as a hero card. */
export const DarkSurfaceContext = createContext(false);

export function useThemeColors(): ThemeColors {
  const colorScheme = useColorScheme();
  return use(DarkSurfaceContext) || colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
