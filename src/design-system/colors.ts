const NAVY = '#112552';
const NAVY_LIGHT = '#1E406B';
const GOLD = '#E0A02E';
const GOLD_DARK = '#C37B1E';
const GOLD_LIGHT = '#EECD7E';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

export type Gradient = readonly [string, string];

/** Colours on the header, a photo or the camera, which are the same in every theme. */
const fixedColors = {
  navy: NAVY,
  gold: GOLD,
  white: WHITE,
  black: BLACK,
  onDark: WHITE,
  onDarkSecondary: '#D5DCEA',
  onDarkAccent: GOLD_LIGHT,
  onDarkSuccess: '#4ADE80',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  photoScrim: 'rgba(0, 0, 0, 0.68)',
  backdrop: 'rgba(6, 11, 24, 0.6)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F6F7F8',
  card: WHITE,
  border: '#DFE1E3',
  controlBorder: '#858A96',
  softFill: '#EEF2F8',
  track: '#E2E5EA',
  text: NAVY,
  textSecondary: '#636267',
  primary: NAVY,
  onPrimary: WHITE,
  accent: GOLD_DARK,
  success: '#15703A',
  successFill: '#E6F7EC',
  successBar: '#1F9D55',
  warning: '#7A4E14',
  warningFill: '#F8ECD6',
  info: '#0B5CAD',
  infoFill: '#E7F2FF',
  error: '#B42318',
  errorFill: '#FEECEA',
  onError: WHITE,
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0D1424',
  card: '#182238',
  border: '#2A3650',
  controlBorder: '#6F7C99',
  softFill: '#22304D',
  track: '#2A3650',
  text: '#F2F4F5',
  textSecondary: '#A9B2C3',
  primary: GOLD,
  onPrimary: NAVY,
  accent: GOLD,
  success: '#7BE0A2',
  successFill: '#143626',
  successBar: '#3FBF73',
  warning: '#F2CE84',
  warningFill: '#3B2E14',
  info: '#9CCBFF',
  infoFill: '#14304F',
  error: '#FFA89F',
  errorFill: '#451C1C',
  onError: NAVY,
};

export const blackColors: ThemeColors = {
  ...darkColors,
  background: BLACK,
  card: '#17181C',
  border: '#303238',
  softFill: '#2A2C32',
  track: '#3A3C43',
};

export type Gradients = Record<'header' | 'primary' | 'accent', Gradient>;

export const lightGradients: Gradients = {
  header: [NAVY, NAVY_LIGHT],
  primary: [NAVY, NAVY_LIGHT],
  accent: [GOLD_DARK, GOLD],
};

export const darkGradients: Gradients = {
  header: [NAVY, NAVY_LIGHT],
  primary: [GOLD, GOLD],
  accent: [GOLD, GOLD_LIGHT],
};
