import { DefaultTheme, type Theme } from '@react-navigation/native'

import { colors } from './tokens'

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.primary,
    text: colors.onPrimary,
    border: colors.divider,
    notification: colors.danger
  }
}
