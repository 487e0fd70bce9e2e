export const LANGUAGES = ['es', 'en'] as const

export type Language = (typeof LANGUAGES)[number]

export const DEFAULT_LANGUAGE: Language = 'es'

export const LOCALE_BY_LANGUAGE: Record<Language, string> = { es: 'es-CO', en: 'en-US' }

/** Maps a BCP 47 `languageTag` to a supported language, or to the default one. */
export function resolveLanguage(languageTag: string | null | undefined): Language {
  return LANGUAGES.find((language) => language === languageTag?.split('-')[0]) ?? DEFAULT_LANGUAGE
}
