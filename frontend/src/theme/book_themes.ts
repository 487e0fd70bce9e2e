import type { ThemeCode } from '@/domain/book_access'

/** A background, and the colours of the layers of the theme's pattern on it. */
export interface BookSurface {
  color: string
  patternColors: string[]
}

export interface BookTheme {
  paper: BookSurface
  cover: BookSurface
  /** Text on `paper`. */
  ink: string
  secondaryInk: string
  /** Headings, the weight curve and controls on `paper`. */
  accent: string
  /** Rules, the page edges and the outline of a locked slot. */
  line: string
  spine: string
}

export const bookThemes: Record<ThemeCode, BookTheme> = {
  classic: {
    paper: { color: '#FFFDF6', patternColors: ['#F7F2E5', '#EFE7D4'] },
    cover: { color: '#2E759E', patternColors: ['#4589B0', '#FBC960'] },
    ink: '#225877',
    secondaryInk: '#5B6472',
    accent: '#286C94',
    line: '#D3C5AB',
    spine: '#225877'
  },
  notebook: {
    paper: { color: '#FFFFFF', patternColors: ['#E3EEFA'] },
    cover: { color: '#D9534A', patternColors: ['#E8766E'] },
    ink: '#23408E',
    secondaryInk: '#55607A',
    accent: '#BC362E',
    line: '#B5C8E2',
    spine: '#2B2F3A'
  },
  coffee: {
    paper: { color: '#F6EAD7', patternColors: ['#ECDBC1', '#E6E2BF', '#F0D5C2', '#F6EAD7'] },
    cover: { color: '#5A3822', patternColors: ['#9A6A43', '#6E9A4A', '#DB4B3F', '#5A3822'] },
    ink: '#4A2C18',
    secondaryInk: '#6A503C',
    accent: '#9E3524',
    line: '#C9AE89',
    spine: '#3B2213'
  },
  caribbean: {
    paper: { color: '#ECFBFA', patternColors: ['#D3F2F1', '#FBE9D9'] },
    cover: { color: '#12A5B4', patternColors: ['#7FDDE0', '#FFD36B'] },
    ink: '#0A5563',
    secondaryInk: '#3E6670',
    accent: '#B4401F',
    line: '#9AD3D5',
    spine: '#F2835E'
  },
  orchid: {
    paper: { color: '#FCF3FD', patternColors: ['#F3E1F7', '#F7D9EA', '#FAEBC8'] },
    cover: { color: '#7B3FA5', patternColors: ['#D6A6EC', '#F062A6', '#FFD95E'] },
    ink: '#532775',
    secondaryInk: '#6B547C',
    accent: '#A92468',
    line: '#D5B5E3',
    spine: '#532775'
  },
  jungle: {
    paper: { color: '#F0F7E4', patternColors: ['#E0EECB', '#D9EDD8', '#F0F7E4'] },
    cover: { color: '#14503A', patternColors: ['#5FAE55', '#1F8262', '#14503A'] },
    ink: '#17482F',
    secondaryInk: '#48624C',
    accent: '#2C6B1A',
    line: '#AFCB93',
    spine: '#E8A92E'
  },
  picnic: {
    paper: { color: '#FFFBF7', patternColors: ['#FEF0EB', '#FCE3DC'] },
    cover: { color: '#FFF4EC', patternColors: ['#F4A49A', '#DE4B43'] },
    ink: '#6E2520',
    secondaryInk: '#76524C',
    accent: '#B52F28',
    line: '#E8B7AC',
    spine: '#3E7D4F'
  },
  carnival: {
    paper: { color: '#FFF9EC', patternColors: ['#FCE3EC', '#D9F2EB', '#FDEEBF', '#E3E8FB'] },
    cover: { color: '#D81E74', patternColors: ['#FFFFFF', '#35DDB2', '#FFD426', '#4A2AA8'] },
    ink: '#3A2380',
    secondaryInk: '#5F5480',
    accent: '#BA135F',
    line: '#E2BFC6',
    spine: '#1FB594'
  },
  macondo: {
    paper: { color: '#FFF8D9', patternColors: ['#FBEBAE', '#EEDF9F'] },
    cover: { color: '#2F7C74', patternColors: ['#FFD338', '#163F3B'] },
    ink: '#4D3F0C',
    secondaryInk: '#675B2B',
    accent: '#20685F',
    line: '#D9C473',
    spine: '#E5B21F'
  },
  candles: {
    paper: { color: '#1D2A4D', patternColors: ['#223157', '#293962', '#3C445E', '#3D4C78'] },
    cover: { color: '#131C38', patternColors: ['#30344E', '#EE7F6B', '#FFD166', '#DCE4FF'] },
    ink: '#FFF6E0',
    secondaryInk: '#C5CDE6',
    accent: '#FFD166',
    line: '#60709F',
    spine: '#C8962E'
  }
}

export const decorationColors = {
  red: '#E03C4A',
  darkRed: '#B02236',
  pink: '#F78DB0',
  purple: '#9B5FD0',
  blue: '#1F55B5',
  turquoise: '#2FC0C4',
  green: '#4E9F4B',
  yellow: '#FFD23F',
  gold: '#E9A820',
  orange: '#FB8B3C',
  cream: '#F7EBCB',
  charcoal: '#2B2622',
  snow: '#FFFFFF'
} as const
