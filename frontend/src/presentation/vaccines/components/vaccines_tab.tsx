import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { findUndatedVaccine } from '@/domain/due_items'
import { useCatalog } from '@/sync/hooks/use_account'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { SectionHeader } from '../../components/section_header'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { listVaccineItems, type VaccineListItem } from '../vaccine_list_items'
import { MissingDateBanner } from './missing_date_banner'
import { UnrecordedGroupRow } from './unrecorded_group_row'
import { VaccineRow } from './vaccine_row'

export function VaccinesTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const catalog = useCatalog()
  const vaccines = useRecords('vaccines', { petId: pet.id })
  const items = useMemo(
    () => listVaccineItems(catalog, pet, vaccines.rows),
    [catalog, pet, vaccines.rows]
  )

  const undatedVaccine = pet.active && findUndatedVaccine(catalog, vaccines.rows)

  function renderItem(item: VaccineListItem): ReactElement {
    if (item.kind === 'history_header') return <SectionHeader title={t('history')} />
    if (item.kind === 'unrecorded') return <UnrecordedGroupRow pet={pet} group={item.group} />
    return <VaccineRow pet={pet} vaccine={item.vaccine} isCurrent={item.kind === 'current'} />
  }

  return (
    <RecordTabList
      pet={pet}
      recordType="vaccines"
      state={vaccines}
      items={items}
      renderItem={renderItem}
      getKey={(item) => item.key}
      getItemType={(item) => item.kind}
      header={undatedVaccine && <MissingDateBanner pet={pet} vaccine={undatedVaccine} />}
      footer={vaccines.rows.some((row) => row.suggested_next) && <Note text={t('disclaimer')} />}
      empty={
        <EmptyState
          illustration="vaccines"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
