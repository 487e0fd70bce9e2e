// Hermes has no Intl.PluralRules, which i18next needs to choose between `_one` and `_other`.
import 'intl-pluralrules'

import { createInstance, type ResourceLanguage } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { DEFAULT_LANGUAGE, resolveLanguage, type Language } from './language'
import { namespaces } from './namespaces'

type Namespaces = typeof namespaces

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['es'] }
  }
}

function collectResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]])
  )
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  resources: { es: collectResources('es'), en: collectResources('en') },
  initAsync: false,
  // React renders every value as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false }
})

export function getLanguage(): Language {
  return resolveLanguage(i18n.language)
}
