import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'

import { EmptyState } from '../../components/empty_state'

interface ReportPreviewProps {
  uri: string
}

const ignoreEvent = (): void => undefined

export function ReportPreview({ uri }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation('reports')
  const { PdfView } = useDevice()
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) {
    return (
      <EmptyState
        illustration="documents"
        title={t('preview.ready')}
        message={t('preview.failed')}
      />
    )
  }
  return (
    <PdfView
      uri={uri}
      onLoad={ignoreEvent}
      onPageChange={ignoreEvent}
      onPasswordRequired={ignoreEvent}
      onError={() => setHasFailed(true)}
    />
  )
}
