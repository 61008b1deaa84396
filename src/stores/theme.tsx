import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Colors, type ColorScheme } from '@/core/theme';

import { usePreferences } from './preferences';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function ColorSchemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={theme === 'system' ? systemColorScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(palettes.light)),
    dark: StyleSheet.create(createStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
