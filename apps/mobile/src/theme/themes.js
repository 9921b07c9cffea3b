import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { dark } from './dark';
import { light } from './light';
import { faces, type } from './typography';

/** One object serves the app's components and Paper's; `navigation` is the navigator's view of it. */
function assemble(paper, { colors, tones, severity }) {
  return {
    ...paper,
    fonts: configureFonts({ config: { fontFamily: faces.regular, fontWeight: 'normal' } }),
    colors: {
      ...paper.colors,
      ...colors,
      onBackground: colors.onSurface,
      primary: tones.primary.solid,
      onPrimary: tones.primary.onSolid,
      primaryContainer: tones.primary.soft,
      onPrimaryContainer: tones.primary.text,
      secondaryContainer: tones.primary.soft,
      onSecondaryContainer: tones.primary.text,
      error: tones.danger.text,
    },
    tones,
    severity,
    type,
    space: { xs: 4, s: 8, m: 12, l: 16, xl: 24 },
    radius: 12,
    target: 44,
    navigation: {
      dark: paper.dark,
      fonts: NavigationTheme.fonts,
      colors: {
        primary: tones.primary.text,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: tones.danger.solid,
      },
    },
  };
}

export const themes = {
  light: assemble(MD3LightTheme, light),
  dark: assemble(MD3DarkTheme, dark),
};
