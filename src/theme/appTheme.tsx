/** Hands the system's choice of dark or light to the app, Paper and the navigator. */
import { DarkTheme, DefaultTheme, type Theme as NavigatorTheme } from '@react-navigation/native';
import { memoize } from 'es-toolkit/function/memoize';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
// Importing Paper's MD3 themes by name would pull the whole library into the bundle.
import { DefaultTheme as PAPER_BASE, ThemeProvider as PaperTheme } from 'react-native-paper';

import { LIGHT, DARK, type Colors } from './colors';
import { CORNER } from './sizes';

const ColorsContext = createContext(DARK);

export const useColors = () => use(ColorsContext);

/** A hook for styles that need colours. Each set is built once, when it is first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
}

const paperTheme = (colors: Colors) => ({
  ...PAPER_BASE,
  dark: colors === DARK,
  roundness: CORNER.control,
  colors: {
    ...PAPER_BASE.colors,
    surfaceDisabled: colors.raised,
    onSurfaceDisabled: colors.outline,
    primary: colors.action,
    onPrimary: colors.onFill,
    background: colors.panel,
    surface: colors.panel,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    error: colors.red,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    inversePrimary: colors.actionTint,
  },
});

const PAPER = { dark: paperTheme(DARK), light: paperTheme(LIGHT) };

export function navigatorTheme(colors: Colors): NavigatorTheme {
  const base = colors === LIGHT ? DefaultTheme : DarkTheme;
  return { ...base, colors: { ...base.colors, background: colors.page } };
}

export function SystemTheme({ children }: { children: ReactNode }) {
  const isLight = useColorScheme() === 'light';
  return (
    <ColorsContext value={isLight ? LIGHT : DARK}>
      <PaperTheme theme={isLight ? PAPER.light : PAPER.dark}>{children}</PaperTheme>
    </ColorsContext>
  );
}
