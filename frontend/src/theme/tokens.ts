import type { TextStyle } from 'react-native'

export const colors = {
  primary: '#2E759E',
  primaryDark: '#225877',
  primaryTint: '#E8F4F8',
  /** Decoration only: its contrast with white is 2.65:1. */
  accent: '#5FA7D1',
  /** Primary-coloured text that stays readable on `page` and `primaryTint`. */
  link: '#286C94',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.28)',
  text: '#225877',
  textSecondary: '#5B6472',
  page: '#FFF9F1',
  card: '#FFFFFF',
  neutralTint: '#F1F2F5',
  divider: '#EFE7D9',
  dashedBorder: '#D3C5AB',
  inputBorder: '#878F9C',
  danger: '#BF1737',
  dangerTint: '#FEF2F2',
  success: '#047857',
  successTint: '#D9F5EA',
  progress: '#14A98B',
  warning: '#92540A',
  warningTint: '#FDF0D2',
  highlight: '#FBC960',
  inverseSurface: '#173B51',
  backdrop: 'rgba(14, 36, 50, 0.55)',
  black: '#000000',
  transparent: 'transparent'
} as const

/** A foreground `color` that is readable on its `tint`, on `card` and on `page`. */
export interface Tone {
  color: string
  tint: string
}

export const tones = {
  primary: { color: colors.link, tint: colors.primaryTint },
  neutral: { color: colors.textSecondary, tint: colors.neutralTint },
  danger: { color: colors.danger, tint: '#FDE7EA' },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  vaccine: { color: '#BE185D', tint: '#FCE7F3' },
  medicine: { color: colors.success, tint: colors.successTint },
  deworming: { color: colors.warning, tint: colors.warningTint },
  visit: { color: '#1D4ED8', tint: '#E0EAFE' },
  weight: { color: '#0E6F86', tint: '#D8F3F8' },
  feeding: { color: '#B03F0B', tint: '#FFE9D9' },
  document: { color: '#5B3FB8', tint: '#ECE7FD' },
  expense: { color: '#47700F', tint: '#E9F5D3' },
  stamp: { color: '#7C5A00', tint: '#FEF3BD' }
} as const satisfies Record<string, Tone>

export type ToneName = keyof typeof tones

export const speciesTones = {
  dog: { color: '#225877', tint: '#CFE6F4' },
  cat: { color: '#9B2C4B', tint: '#FBD9E0' },
  rabbit: { color: '#8A4B08', tint: '#FDE3C0' },
  guinea_pig: { color: '#8C3F1D', tint: '#FADFCF' },
  hamster: { color: '#7C5A00', tint: '#FEF0B3' },
  bird: { color: '#0B6B63', tint: '#CDF1EA' },
  turtle: { color: '#2F6B1F', tint: '#DBF0CC' },
  fish: { color: '#1D4ED8', tint: '#D8E5FE' },
  horse: { color: '#6B4630', tint: '#EEDFD1' },
  ferret: { color: '#5B3FB8', tint: '#E5DEFB' },
  squirrel: { color: '#A2390C', tint: '#FFE0CC' },
  reptile: { color: '#52650E', tint: '#E9F2C2' },
  other: { color: '#4A5568', tint: '#E4E8EE' }
} as const satisfies Record<string, Tone>

export type SpeciesName = keyof typeof speciesTones

/** Each weight is its own family: Android ignores `fontWeight` on a custom font. */
export const fonts = {
  regular: 'Prompt_400Regular',
  medium: 'Prompt_500Medium',
  bold: 'Prompt_700Bold'
} as const

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 25 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 }
} as const satisfies Record<string, TextStyle>

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { input: 8, row: 12, card: 16, sheet: 24, pill: 999 } as const

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(94, 72, 38, 0.14)' },
  footer: { boxShadow: '0 -1px 4px rgba(94, 72, 38, 0.1)' },
  floating: { boxShadow: '0 4px 12px rgba(23, 59, 81, 0.3)' }
} as const

export const MINIMUM_TOUCH_SIZE = 44

/** Limit for text in navigation bars, which cannot grow with the system font size. */
export const BAR_MAXIMUM_FONT_SCALE = 1.3

/** Limit for all other text. */
export const MAXIMUM_FONT_SCALE = 2

/** Titles stop growing at this size: above it, a long name or an amount no longer fits a line. */
export const MAXIMUM_FONT_SIZE = 38
