import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';

import { fontFamilies, palette } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.accentText,
    onPrimary: palette.primaryText,
    background: palette.pageBackground,
    surface: palette.cardSurface,
    surfaceVariant: palette.elevatedSurface,
    onSurface: palette.primaryText,
    onSurfaceVariant: palette.secondaryText,
    inverseSurface: palette.elevatedSurface,
    inverseOnSurface: palette.primaryText,
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: palette.accentText,
    backdrop: palette.scrim,
    elevation: {
      level0: palette.transparent,
      level1: palette.cardSurface,
      level2: palette.elevatedSurface,
      level3: palette.cardSurface,
      level4: palette.elevatedSurface,
      level5: palette.elevatedSurface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.accentText,
    background: palette.pageBackground,
    card: palette.pageBackground,
    text: palette.primaryText,
    border: palette.divider,
    notification: palette.accentFill,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
  },
};
