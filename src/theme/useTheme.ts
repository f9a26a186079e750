import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/schema';

import { PALETTES, type ColorScheme, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useResolvedColorScheme(appearance: Appearance): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}

/** Builds a style sheet once per palette, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(ColorSchemeContext)];
  };
}
