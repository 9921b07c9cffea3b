import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_ZOOM } from './textZoom';
import { themes } from './themes';

const LARGE_TEXT = 1.5;

// Paper's own hook merges a fresh copy of the theme for each caller, which a long list would feel.
export const ThemeContext = createContext(themes.light);

export const useAppTheme = () => useContext(ThemeContext);

const sheetsByTheme = new Map(Object.values(themes).map((theme) => [theme, new WeakMap()]));

/** The style sheet that `factory` makes from the current theme, built once for all its users. */
export function useThemedStyles(factory) {
  const theme = useAppTheme();
  const sheets = sheetsByTheme.get(theme);
  if (!sheets.has(factory)) sheets.set(factory, StyleSheet.create(factory(theme)));
  return sheets.get(factory);
}

export const LargeTextContext = createContext(false);

export const isLargeText = (fontScale) => fontScale * TEXT_ZOOM >= LARGE_TEXT;

/** True when text is large enough that things set side by side should stack. */
export const useLargeText = () => useContext(LargeTextContext);

/** Text props for bars of fixed width, whose labels grow with the user's text size only so far. */
export function cappedText({ fontFamily, fontSize, lineHeight }, cap) {
  const shrink = Math.min(1, cap / TEXT_ZOOM);
  return {
    maxFontSizeMultiplier: cap,
    style: { fontFamily, fontSize: fontSize * shrink, lineHeight: lineHeight * shrink },
  };
}
