import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from './tokens';

const ThemeContext = createContext(THEMES.light);

/** Follows the system, unless `themeName` names one of THEMES. */
export function ThemeProvider({ themeName, children }) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[themeName ?? systemThemeName]}>{children}</ThemeContext>;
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
