import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isNetworkError } from '@/api/api_error'
import { useDevice } from '@/platform/device_context'
import { usePet } from '@/sync/hooks/use_household'
import { ReportFailedError } from '@/sync/reports/download_report'

import { Button } from '../../components/button'
import { ErrorState } from '../../components/error_state'
import { Page } from '../../components/page'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { ReportPreview } from '../components/report_preview'
import { ReportProgress } from '../components/report_progress'
import { useReportFile } from '../use_report_file'

export function ReportPage({ route }: PageProps<'Report'>): ReactNode {
  const { title, request } = route.params
  const { t } = useTranslation('reports')
  const { shareSheet } = useDevice()
  const pet = usePet(request.pet_id)
  const { step, file, error, retry } = useReportFile(request)
  const sharing = useAction((path: string, fileName: string) =>
    shareSheet.shareFile({ path, fileName, contentType: 'application/pdf' })
  )

  if (!pet) return <MissingRecordPage />
  if (file) {
    const shareFile = (): void => sharing.run(file.path, `${pet.name} - ${title}.pdf`)
    return (
      <Page
        title={title}
        body="fixed"
        footer={<Button icon={Share2} label={t('preview.share')} onPress={shareFile} />}
      >
        <ReportPreview uri={file.uri} />
      </Page>
    )
  }
  return (
    <Page title={title}>
      {error ? (
        <ErrorState
          title={t('progress.failedTitle')}
          message={error instanceof ReportFailedError ? t('progress.failed') : describeError(error)}
          isOffline={isNetworkError(error)}
          onRetry={retry}
        />
      ) : (
        <ReportProgress petName={pet.name} step={step} />
      )}
    </Page>
  )
}
