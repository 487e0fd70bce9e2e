import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { isNetworkError } from '@/api/api_error'
import type { PetDocument } from '@/domain/records'
import { getDocumentFile } from '@/sync/cache/file_cache'
import { useFileProgress, useFileUri } from '@/sync/hooks/use_file'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { ErrorState } from '../../components/error_state'
import { ProgressBar } from '../../components/progress_bar'
import { Skeleton } from '../../components/skeleton'
import { describeError } from '../../errors/describe_error'
import { PdfReader } from './pdf_reader'

interface DocumentBodyProps {
  record: PetDocument
}

/** The document's pages, downloaded first unless the phone has them. */
export function DocumentBody({ record }: DocumentBodyProps): ReactNode {
  const { t } = useTranslation('documents')
  const { data: uri, error, isFetching, refetch } = useFileUri(getDocumentFile(record))
  const progress = useFileProgress(record.file_key)

  if (uri) return <PdfReader key={record.file_key} uri={uri} />
  const progressText = t('downloading', { percent: Math.round((progress ?? 0) * 100) })
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error && !isFetching ? (
        <ErrorState
          isOffline={isNetworkError(error)}
          message={isNetworkError(error) ? t('viewer.notDownloaded') : describeError(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <>
          {progress !== undefined && (
            <>
              <AppText variant="label">{progressText}</AppText>
              <ProgressBar fraction={progress} label={progressText} />
            </>
          )}
          <Skeleton height={420} />
        </>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg }
})
