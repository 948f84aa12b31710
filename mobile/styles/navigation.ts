import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './theme';

/** The app's colours and fonts, for React Navigation's `ThemeProvider`. */
export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors, fonts } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: {
        regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
        medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
        bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
      },
    }),
    [scheme, colors, fonts],
  );
}

/** Header options that stacks and tabs share. */
export function useHeaderOptions() {
  const { colors, fonts } = useTheme();
  return useMemo(
    () => ({
      headerTintColor: colors.text,
      headerTitleStyle: { fontFamily: fonts.semibold, fontSize: 18 },
      headerBackButtonDisplayMode: 'minimal' as const,
    }),
    [colors, fonts],
  );
}
