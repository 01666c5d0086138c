export type Tone = 'accent' | 'success' | 'error' | 'pending' | 'warning' | 'neutral';

export interface ThemeColors {
  isDark: boolean;
  page: string;
  card: string;
  border: string;
  /** The unfilled part of a ring or bar, and loading placeholders. */
  track: string;
  text: string;
  secondaryText: string;
  cardShadow: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

/** Colors that are the same in light and dark mode. */
export const BRAND_COLORS = {
  primary: '#F97316',
  primaryGradient: ['#F97316', '#FB923C'],
  ringGradient: ['#F97316', '#FDBA74'],
  onPrimary: '#0B1120',
  primaryShadow: '0 8px 20px rgba(249, 115, 22, 0.28)',
  avatars: ['#FDBA74', '#A5B4FC', '#86EFAC', '#F9A8D4', '#7DD3FC', '#FDE68A'],
  medals: ['#FACC15', '#94A3B8', '#D6975B'],
} as const;

export const LIGHT_COLORS: ThemeColors = {
  isDark: false,
  page: '#F8F7F5',
  card: '#FFFFFF',
  border: '#E7E5E4',
  track: '#E7E5E4',
  text: '#0B1120',
  secondaryText: '#475569',
  cardShadow: '0 6px 18px rgba(11, 17, 32, 0.06)',
  tones: {
    accent: { foreground: '#C2410C', background: '#FFF1E6' },
    success: { foreground: '#15803D', background: '#E8F8EE' },
    error: { foreground: '#B91C1C', background: '#FDECEC' },
    pending: { foreground: '#4F46E5', background: '#EEF0FF' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    neutral: { foreground: '#475569', background: '#F1F0EE' },
  },
};

export const DARK_COLORS: ThemeColors = {
  isDark: true,
  page: '#020617',
  card: '#0F172A',
  border: '#232D40',
  track: '#232D40',
  text: '#F8FAFC',
  secondaryText: '#A8B3C5',
  cardShadow: '0 6px 18px rgba(0, 0, 0, 0.2)',
  tones: {
    accent: { foreground: '#FB923C', background: '#33211F' },
    success: { foreground: '#4ADE80', background: '#12302B' },
    error: { foreground: '#FCA5A5', background: '#3A1D28' },
    pending: { foreground: '#A5B4FC', background: '#1F2550' },
    warning: { foreground: '#FCD34D', background: '#332A1A' },
    neutral: { foreground: '#A8B3C5', background: '#1B2438' },
  },
};
