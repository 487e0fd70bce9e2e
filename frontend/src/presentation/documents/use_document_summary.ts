import { useTranslation } from 'react-i18next'

import type { PetDocument } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

/** Returns a function that gives "3 pages · 1.2 MB". A protected PDF has no page count. */
export function useDocumentSummary(): (file: Pick<PetDocument, 'pages' | 'bytes'>) => string {
  const { t } = useTranslation('documents')
  const { formatFileSize } = useFormatters()
  return ({ pages, bytes }) =>
    `${pages === null ? 'PDF' : t('pageCount', { count: pages })} · ${formatFileSize(bytes)}`
}
