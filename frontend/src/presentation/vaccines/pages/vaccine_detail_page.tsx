import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getVaccineDueDate, listCurrentVaccines, type DueItem } from '@/domain/due_items'
import { getVaccineName } from '@/i18n/record_names'
import { useFormatters } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'

import { Note } from '../../components/note'
import { RecordDetail } from '../../records/components/record_detail'
import type { RecordDetailProps } from '../../records/record_views'
import { StickerPhotoCard } from '../../sticker/components/sticker_photo_card'
import { MissingDateBanner } from '../components/missing_date_banner'

export function VaccineDetailPage({
  pet,
  record,
  records
}: RecordDetailProps<'vaccines'>): ReactNode {
  const { t } = useTranslation('vaccines')
  const { formatDate } = useFormatters()
  const catalog = useCatalog()
  const isCurrent = listCurrentVaccines(catalog, records).includes(record)
  const dueOn = getVaccineDueDate(record)
  const item: DueItem | null = isCurrent && dueOn ? { recordType: 'vaccines', record, dueOn } : null

  return (
    <RecordDetail
      recordType="vaccines"
      pet={pet}
      record={record}
      title={getVaccineName(catalog, record)}
      lines={[
        { label: t('fields.givenOn'), value: formatDate(record.given_on, 'long') },
        { label: t('fields.product'), value: record.product },
        { label: t('fields.batch'), value: record.batch }
      ]}
      due={
        item && { item, message: t(record.vet_next ? 'next.vetMessage' : 'next.suggestedMessage') }
      }
    >
      {isCurrent && !dueOn && <MissingDateBanner pet={pet} vaccine={record} />}
      {!isCurrent && <Note text={t('superseded')} />}
      <StickerPhotoCard vaccine={record} />
    </RecordDetail>
  )
}
