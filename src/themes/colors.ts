const sharedColors = {
  primary: '#62C268',
  onPrimary: '#06210A',
  banner: '#FFB340',
  onBanner: '#241500',
  /** Signatures are dark ink on white paper in both themes. */
  paper: '#FFFFFF',
  paperLine: '#767676',
  ink: '#111111',
  backdrop: '#00000099',
  shadow: '#00000040',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#1C1C1C',
  surfaceRaised: '#2E2E2E',
  inputBackground: '#222222',
  sheetBackground: '#141414',
  tabBarBackground: '#111111',
  border: '#363636',
  textPrimary: '#FFFFFF',
  textSecondary: '#A8A8A8',
  accentText: '#62C268',
  info: '#6CB4FF',
  warning: '#FFB340',
  error: '#FF6B6B',
};

export const lightColors: Colors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F6F6F6',
  surfaceRaised: '#E6E6E6',
  inputBackground: '#F1F1F1',
  sheetBackground: '#FFFFFF',
  tabBarBackground: '#F5F5F5',
  border: '#E0E0E0',
  textPrimary: '#000000',
  textSecondary: '#5F5F5F',
  accentText: '#1B6E25',
  info: '#0A5CAD',
  warning: '#855000',
  error: '#B81D1D',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

/** The colors that show a status. Each has a contrast of 4.5:1 on its own tint. */
export type Tone =
  'accentText' | 'info' | 'warning' | 'error' | 'textSecondary';

/** Returns a six-digit hex color at 13% opacity. */
export function getTint(color: string): string {
  return `${color}21`;
}
