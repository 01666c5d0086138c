import { useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  surface: '#FFFFFF',
  inset: '#F1F3F7',
  border: '#D9DEE7',
  text: '#141A26',
  secondaryText: '#556072',
  accent: '#2F55D4',
  onAccent: '#FFFFFF',
  error: '#B91C1C',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  surface: '#1A1E27',
  inset: '#272D3A',
  border: '#3A4252',
  text: '#F3F5F9',
  secondaryText: '#AEB7C7',
  accent: '#9DB4FF',
  onAccent: '#10162A',
  error: '#FCA5A5',
};

/** Differs from the app's theme, so that nobody takes a fake's sheet or the panel for the app. */
export function useDevColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
