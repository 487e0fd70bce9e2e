import { bookThemes } from '@/theme/book_themes'
import { stampColors, stampPalettes } from '@/theme/stamp_palettes'
import { colors, speciesTones, tones } from '@/theme/tokens'

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722]

function computeLuminance(hexColor: string): number {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

const { page, card, primaryTint, neutralTint, dangerTint, onPrimary } = colors

const textPairs = [
  ...[colors.text, colors.textSecondary, colors.link, colors.danger].flatMap((color) =>
    [page, card, primaryTint, neutralTint, dangerTint].map((background) => [color, background])
  ),
  ...[...Object.values(tones), ...Object.values(speciesTones)].flatMap(({ color, tint }) =>
    [tint, page, card].map((background) => [color, background])
  ),
  ...[colors.primary, colors.primaryDark, colors.danger, colors.success].map((background) => [
    onPrimary,
    background
  ]),
  ...Object.values(bookThemes).flatMap(({ ink, secondaryInk, accent, paper }) =>
    [ink, secondaryInk, accent].flatMap((color) =>
      [paper.color, ...paper.patternColors].map((background) => [color, background])
    )
  ),
  ...Object.values(stampPalettes).map(({ label }) => [stampColors.edge, label]),
  [onPrimary, colors.inverseSurface],
  [colors.highlight, colors.inverseSurface]
] as [string, string][]

describe('token contrast', () => {
  it('is at least 4.5:1 for every text colour on its backgrounds', () => {
    expect(textPairs.filter((pair) => computeContrast(...pair) < 4.5)).toEqual([])
  })

  it('is at least 3:1 for an input border', () => {
    expect(computeContrast(colors.inputBorder, card)).toBeGreaterThanOrEqual(3)
  })
})
