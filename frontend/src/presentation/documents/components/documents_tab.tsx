import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { usePlan } from '@/sync/hooks/use_plan'
import { useRecords } from '@/sync/hooks/use_records'

import { ChipGroup } from '../../components/chip_group'
import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { DOCUMENT_TYPES, type DocumentType } from '../document_types'
import { DocumentRow } from './document_row'

export function DocumentsTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('documents')
  const limit = usePlan().limits.documents_per_pet
  const documents = useRecords('documents', { petId: pet.id })
  const { rows } = documents
  const [chosenType, setChosenType] = useState<DocumentType | null>(null)

  const presentTypes = DOCUMENT_TYPES.filter((type) => rows.some((row) => row.type === type))
  // Deleting a type's last document removes its chip, and the filter with it.
  const selectedType = presentTypes.find((type) => type === chosenType) ?? null
  const items = rows
    .filter((row) => selectedType === null || row.type === selectedType)
    .sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at))

  return (
    <RecordTabList
      pet={pet}
      recordType="documents"
      state={documents}
      items={items}
      renderItem={(record) => <DocumentRow record={record} />}
      getKey={(record) => record.id}
      header={
        presentTypes.length > 1 && (
          <ChipGroup
            isScrollable
            label={t('list.filter')}
            options={[
              { value: null, label: t('list.allTypes') },
              ...presentTypes.map((value) => ({ value, label: t(`types.${value}`) }))
            ]}
            selectedValues={[selectedType]}
            onSelect={setChosenType}
          />
        )
      }
      footer={rows.length > 0 && <Note text={t('list.note', { count: rows.length, limit })} />}
      empty={
        <EmptyState
          illustration="documents"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage', { name: pet.name })}
        />
      }
    />
  )
}
