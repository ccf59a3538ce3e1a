import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.js';

export const ThemeContext = createContext(null);

export function createTheme({ isDark, isRtl }) {
  return { isDark, isRtl, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}

/** Returns `{ colors, isDark, isRtl }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a `useStyles` hook that evaluates `getStyles(theme)` once per theme. */
export function createStyles(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
