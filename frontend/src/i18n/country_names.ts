// The package's default entry loads every language through a dynamic require.
import { getNames, registerLocale } from 'i18n-iso-countries/index'
import englishNames from 'i18n-iso-countries/langs/en.json'
import spanishNames from 'i18n-iso-countries/langs/es.json'

import type { Language } from './language'

registerLocale(englishNames)
registerLocale(spanishNames)

/** Returns names by ISO 3166-1 alpha-2 code. Hermes has no `Intl.DisplayNames`. */
export function getCountryNames(language: Language): Record<string, string> {
  return getNames(language)
}
