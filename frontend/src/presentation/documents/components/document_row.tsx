import CircleCheck from 'lucide-react-native/icons/circle-check'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import type { PetDocument } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { getDocumentFile } from '@/sync/cache/file_cache'
import { useFileProgress, useIsFileStored } from '@/sync/hooks/use_file'

import { Badge } from '../../components/badge'
import { IconTile } from '../../components/icon_tile'
import { PetRecordRow } from '../../records/components/pet_record_row'
import { DOCUMENT_TYPE_ICONS } from '../document_types'
import { useDocumentSummary } from '../use_document_summary'

interface DocumentRowProps {
  record: PetDocument
}

export function DocumentRow({ record }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('documents')
  const { formatDate } = useFormatters()
  const getSummary = useDocumentSummary()
  const isStored = useIsFileStored(getDocumentFile(record))
  const progress = useFileProgress(record.file_key)
  const addedOn = formatDate(toCalendarDate(new Date(record.created_at)))
  const status =
    progress === undefined
      ? undefined
      : { text: t(isStored ? 'uploading' : 'downloading', { percent: Math.round(progress * 100) }) }

  return (
    <PetRecordRow
      recordType="documents"
      record={record}
      leading={<IconTile icon={DOCUMENT_TYPE_ICONS[record.type]} tone="document" />}
      title={record.title}
      lines={[`${t(`types.${record.type}`)} · ${addedOn}`, getSummary(record)]}
      status={isStored === undefined ? undefined : status}
      badge={
        isStored !== undefined && (
          <Badge
            tone={isStored ? 'success' : 'neutral'}
            icon={isStored ? CircleCheck : CloudDownload}
            label={t(isStored ? 'stored' : 'notStored')}
          />
        )
      }
    />
  )
}
