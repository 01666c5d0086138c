export const GUTTER = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const RADII = { hero: 28, card: 22, button: 20, input: 18, tile: 14, pill: 999 } as const;

export const MOTION = {
  durationMs: 280,
  spring: { damping: 18, stiffness: 220, mass: 1 },
  pressScale: 0.97,
} as const;
