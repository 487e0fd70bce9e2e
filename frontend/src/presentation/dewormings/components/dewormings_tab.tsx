import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listCurrentDewormings } from '@/domain/due_items'
import { sortByDate } from '@/domain/record_order'
import type { Deworming } from '@/domain/records'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { SectionHeader } from '../../components/section_header'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { followsSuggestion } from '../deworming_form_model'
import { DewormingRow } from './deworming_row'

export function DewormingsTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation(['dewormings', 'vaccines'])
  const dewormings = useRecords('dewormings', { petId: pet.id })
  const { current, history } = useMemo(() => {
    const currentRows = listCurrentDewormings(dewormings.rows)
    const rows = sortByDate(dewormings.rows, (row) => row.given_on).reverse()
    return {
      current: sortByDate(currentRows, (row) => row.next_on ?? row.given_on),
      history: rows.filter((row) => !currentRows.includes(row))
    }
  }, [dewormings.rows])

  function renderRow(deworming: Deworming): ReactElement {
    const isCurrent = current.includes(deworming)
    return <DewormingRow key={deworming.id} pet={pet} deworming={deworming} isCurrent={isCurrent} />
  }

  return (
    <RecordTabList
      pet={pet}
      recordType="dewormings"
      state={dewormings}
      items={history}
      renderItem={renderRow}
      getKey={(deworming) => deworming.id}
      header={
        <>
          {current.map(renderRow)}
          {current.some((row) => row.next_on && followsSuggestion(pet, row)) && (
            <Note text={t('vaccines:disclaimer')} />
          )}
          {history.length > 0 && <SectionHeader title={t('history')} />}
        </>
      }
      empty={
        current.length === 0 && (
          <EmptyState
            illustration="deworming"
            title={t('empty.title')}
            message={t('empty.message', { name: pet.name })}
          />
        )
      }
    />
  )
}
