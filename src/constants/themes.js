import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const createTheme = (paperBase, navigationBase, colors) => ({
  paper: {
    ...paperBase,
    colors: {
      ...paperBase.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      surfaceVariant: colors.insetSurface,
      inverseOnSurface: colors.onInverseSurface,
      error: colors.primary,
    },
  },
  navigation: {
    ...navigationBase,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.accent,
    },
  },
});

export const THEMES = {
  light: createTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS),
  dark: createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS),
};
