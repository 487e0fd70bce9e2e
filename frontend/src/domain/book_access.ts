import { isWithinLaunchGift } from './launch_gift'
import { getPlan } from './plans'
import type { Catalog, Household } from './records'

export type ThemeCode = Catalog['themes'][number]['code']
export type DecorationCode = Catalog['decorations'][number]['code']

export interface Appearance {
  theme: ThemeCode
  /** Empty for none. */
  decoration: DecorationCode | ''
}

export interface BookAccess {
  isGiftActive: boolean
  canOpenBook: boolean
  unlockedThemes: ThemeCode[]
  unlockedDecorations: DecorationCode[]
  /** What to draw. A saved choice that is locked becomes Classic, or no decoration. */
  appearance: Appearance
}

/** A plan whose limit is N unlocks the catalog's first N choices, and the gift all of them. */
export function getBookAccess(catalog: Catalog, household: Household, now: Date): BookAccess {
  const isGiftActive = isWithinLaunchGift(catalog, now)
  const { limits, features } = getPlan(catalog, household)
  const listUnlocked = <Code>(choices: { code: Code }[], limit: number): Code[] =>
    (isGiftActive ? choices : choices.slice(0, limit)).map(({ code }) => code)
  const unlockedThemes = listUnlocked(catalog.themes, limits.themes)
  const unlockedDecorations = listUnlocked(catalog.decorations, limits.decorations)

  return {
    isGiftActive,
    canOpenBook: isGiftActive || features.includes('book'),
    unlockedThemes,
    unlockedDecorations,
    appearance: {
      theme: unlockedThemes.find((code) => code === household.theme) ?? 'classic',
      decoration: unlockedDecorations.find((code) => code === household.decoration) ?? ''
    }
  }
}
