import { useLanguage } from '@/i18n/use_formatters'
import { useDevice } from '@/platform/device_context'
import { useApi } from '@/sync/hooks/use_runtime'

import { useAction } from '../errors/use_action'

export type LegalPageName = 'privacy' | 'terms'

export function useOpenLegalPage(): (pageName: LegalPageName) => void {
  const { links } = useDevice()
  const api = useApi()
  const language = useLanguage()
  return useAction((pageName: LegalPageName) =>
    links.openWebPage(api.getUrl(`/legal/${pageName}?language=${language}`))
  ).run
}
