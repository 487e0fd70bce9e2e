import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { colors, fonts } from './tokens'

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 }
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.text,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.neutralTint,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.inputBorder,
    outlineVariant: colors.divider,
    error: colors.danger,
    errorContainer: colors.dangerTint,
    inverseSurface: colors.inverseSurface,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.highlight,
    backdrop: colors.backdrop
  }
}
