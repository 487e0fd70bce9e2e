import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { useBookAccess } from '../use_book_access'

/** Names the household's saved choices that its plan no longer includes. */
export function SavedChoiceNotice(): ReactNode {
  const { t } = useTranslation('book')
  const language = useLanguage()
  const { formatList } = useFormatters()
  const { themes, decorations } = useCatalog()
  const { household } = useHousehold()
  const { appearance } = useBookAccess()
  const names = [
    ...themes.filter(({ code }) => code === household.theme && code !== appearance.theme),
    ...decorations.filter(
      ({ code }) => code === household.decoration && code !== appearance.decoration
    )
  ].map(({ name }) => name[language])

  if (names.length === 0) return null
  return <Banner message={t('appearance.savedChoice', { names: formatList(names) })} />
}
