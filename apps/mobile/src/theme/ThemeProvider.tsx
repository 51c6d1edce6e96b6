import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from './palettes';

export type Appearance = Palette['scheme'] | 'system';

const PaletteContext = createContext(palettes.light);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <PaletteContext value={palettes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export const useColors = () => use(PaletteContext);

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(defineStyles(palettes.light)),
    dark: StyleSheet.create(defineStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useColors().scheme];
  };
}
