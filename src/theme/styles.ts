import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function usePalette() {
  return PALETTES[useContext(SchemeContext)];
}

/** Builds a file's styles once for each scheme, and gives the hook that picks between them. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
