/** Hands the system's choice of dark or light to the app, Paper and the navigator. */
import { DarkTheme, DefaultTheme, type Theme as NavigatorLook } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
// Importing Paper's MD3 themes by name would pull the whole library into the bundle.
import { DefaultTheme as PAPER_BASE, ThemeProvider as PaperLook } from 'react-native-paper';

import { DAY, NIGHT, type Inks } from './inks';
import { CORNER } from './measures';

const InksContext = createContext(NIGHT);

export const useInks = () => use(InksContext);

/** A hook for styles that need colours. Both sets are built once. */
export function inkedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (inks: Inks) => Styles,
): () => Styles {
  const [night, day] = [NIGHT, DAY].map((inks) => StyleSheet.create(build(inks)));
  return function useStyles() {
    return useInks() === DAY ? day : night;
  };
}

const paperLook = (inks: Inks) => ({
  ...PAPER_BASE,
  dark: inks === NIGHT,
  roundness: CORNER.control,
  colors: {
    ...PAPER_BASE.colors,
    surfaceDisabled: inks.raised,
    onSurfaceDisabled: inks.outline,
    primary: inks.action,
    onPrimary: inks.onFill,
    background: inks.panel,
    surface: inks.panel,
    onSurface: inks.ink,
    onSurfaceVariant: inks.inkSoft,
    outline: inks.outline,
    error: inks.red,
    inverseSurface: inks.ink,
    inverseOnSurface: inks.page,
    inversePrimary: inks.actionTint,
  },
});

const PAPER = { night: paperLook(NIGHT), day: paperLook(DAY) };

export function navigatorLook(inks: Inks): NavigatorLook {
  const base = inks === DAY ? DefaultTheme : DarkTheme;
  return { ...base, colors: { ...base.colors, background: inks.page } };
}

export function SystemLook({ children }: { children: ReactNode }) {
  const isDay = useColorScheme() === 'light';
  return (
    <InksContext value={isDay ? DAY : NIGHT}>
      <PaperLook theme={isDay ? PAPER.day : PAPER.night}>{children}</PaperLook>
    </InksContext>
  );
}
