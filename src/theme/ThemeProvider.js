import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from './tokens';

const ThemeContext = createContext(THEMES.light);

/** `themeName` names one of THEMES. */
export function ThemeProvider({ themeName, children }) {
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}

export function SystemThemeProvider({ children }) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeProvider themeName={themeName}>{children}</ThemeProvider>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `defineStyles(colors)` gives in the current theme. */
export function createStylesHook(defineStyles) {
  const stylesByTheme = new Map(
    Object.values(THEMES).map((theme) => [theme, StyleSheet.create(defineStyles(theme.colors))]),
  );
  return function useStyles() {
    return stylesByTheme.get(useTheme());
  };
}
