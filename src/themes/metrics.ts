export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 6,
  input: 10,
  card: 12,
  sheet: 20,
  full: 999,
} as const;

export const sizes = {
  control: 52,
  header: 60,
  touchTarget: 44,
  /** The width of the centered column on a tablet. */
  contentWidth: 640,
  /** How far the tab bar's center button rises over a screen. */
  tabButtonOverhang: 32,
} as const;

export const MOTION_DURATION_MS = 220;
