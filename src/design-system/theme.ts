import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import {
  blackColors,
  type ColorName,
  darkColors,
  darkGradients,
  type Gradients,
  lightColors,
  lightGradients,
  type ThemeColors,
} from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
  gradients: Gradients;
}

export const themes = {
  light: { colorScheme: 'light', colors: lightColors, gradients: lightGradients },
  dark: { colorScheme: 'dark', colors: darkColors, gradients: darkGradients },
  /** For the camera and the viewer, whatever the system's colour scheme. */
  black: { colorScheme: 'dark', colors: blackColors, gradients: darkGradients },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. Each theme's are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** The text colour and the fill behind it for each kind of status. */
export const tones = {
  neutral: { foreground: 'text', fill: 'softFill' },
  success: { foreground: 'success', fill: 'successFill' },
  warning: { foreground: 'warning', fill: 'warningFill' },
  info: { foreground: 'info', fill: 'infoFill' },
  error: { foreground: 'error', fill: 'errorFill' },
} as const satisfies Record<string, { foreground: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
