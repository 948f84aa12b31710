import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { fonts, radius, shadows, sizes, space, typography } from './tokens';

export type { Tone } from './colors';

const tokens = { space, radius, sizes, shadows, fonts, typography };

export type Theme = typeof tokens & { scheme: 'light' | 'dark'; colors: Colors };

const themes: Record<Theme['scheme'], Theme> = {
  light: { ...tokens, scheme: 'light', colors: lightColors },
  dark: { ...tokens, scheme: 'dark', colors: darkColors },
};

/** A context, since every text and icon reads the theme, and a subscription for each would slow down every screen. */
export const ThemeContext = createContext(themes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light']);

export const useDeviceTheme = (): Theme => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that returns the style sheet for the current theme. Each theme's sheet is built once. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (theme: Theme) => Sheet): () => Sheet {
  const sheets: Partial<Record<Theme['scheme'], Sheet>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

/** True on a tablet or desktop. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.tablet;
}

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width < sizes.smallPhone;
}
