import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createFormatters, type Formatters } from './formatters'
import { resolveLanguage, type Language } from './language'

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language)
}

export function useFormatters(): Formatters {
  const language = useLanguage()
  return useMemo(() => createFormatters(language), [language])
}
