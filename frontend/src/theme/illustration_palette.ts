import { colors } from './tokens'

export const paint = {
  ink: colors.inverseSurface,
  navy: colors.primaryDark,
  blue: colors.primary,
  sky: colors.accent,
  paleSky: '#CFE6F4',
  white: colors.card,
  sand: '#FCEBCF',
  yellow: colors.highlight,
  amber: '#E9A93A',
  fur: '#EDB272',
  furShade: '#DB9855',
  brown: '#9A5B33',
  slate: '#8496AD',
  slateShade: '#6A7D96',
  pink: '#F58FA6',
  palePink: '#FCE4EA',
  red: '#E0475F',
  green: '#2DB394',
  darkGreen: colors.success,
  paleGreen: '#DDF3E8',
  violet: '#8B73DE',
  paleViolet: '#ECE7FD'
} as const
