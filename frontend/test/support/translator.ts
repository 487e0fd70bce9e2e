import type { TFunction } from 'i18next'

import { i18n } from '@/i18n/i18n'
import type { Language } from '@/i18n/language'
import type { namespaces } from '@/i18n/namespaces'

export type AllNamespaces = ['common', ...(keyof typeof namespaces)[]]

/** Returns a `t('namespace:key')` over the app's own texts that throws for an unknown key. */
export function createTranslator(language: Language): TFunction<AllNamespaces> {
  const strictI18n = i18n.cloneInstance({
    parseMissingKeyHandler: (key) => {
      throw new Error(`No "${language}" translation has the key "${key}"`)
    }
  })
  return strictI18n.getFixedT<AllNamespaces>(language)
}
