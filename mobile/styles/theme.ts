import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from './colors';
import { fonts, radius, shadows, sizes, space, typography } from './tokens';

export type { Tone } from './colors';

const tokens = { space, radius, sizes, shadows, fonts, typography };

export type Theme = typeof tokens & { scheme: 'light' | 'dark'; colors: Colors };

const themes: Record<Theme['scheme'], Theme> = {
  light: { ...tokens, scheme: 'light', colors: lightColors },
  dark: { ...tokens, scheme: 'dark', colors: darkColors },
};

const deviceTheme = () => themes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// One listener for the app, where `useColorScheme` would add one for each text and icon.
const useThemeStore = create(() => ({ theme: deviceTheme() }));
Appearance.addChangeListener(() => useThemeStore.setState({ theme: deviceTheme() }));
const selectTheme = (state: { theme: Theme }) => state.theme;

export const useTheme = (): Theme => useThemeStore(selectTheme);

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
