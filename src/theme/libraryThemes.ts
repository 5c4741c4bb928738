import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';

import { palette } from './palette';
import { face } from './type';

// Paper's Babel plugin knows its light theme only by this name. Any other bundles all of Paper.
export const paperTheme: MD3Theme = {
  ...PaperDefaults,
  fonts: configureFonts({ config: { fontFamily: face.regular } }),
  colors: {
    ...PaperDefaults.colors,
    primary: palette.bronze,
    onPrimary: palette.card,
    primaryContainer: palette.inset,
    secondary: palette.bronze,
    secondaryContainer: palette.inset,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.hairline,
    onSurface: palette.ink,
    onSurfaceVariant: palette.softInk,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    error: palette.red,
    backdrop: palette.scrim,
    elevation: {
      level0: palette.clear,
      level1: palette.card,
      level2: palette.card,
      level3: palette.card,
      level4: palette.card,
      level5: palette.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.bronze, background: palette.page },
};
