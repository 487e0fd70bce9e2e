import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listOpenCheckups } from '@/domain/checkups'
import { sortByDate } from '@/domain/record_order'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { SectionHeader } from '../../components/section_header'
import { DueRecordRow } from '../../records/components/due_record_row'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { VisitRow } from './visit_row'

export function VisitsTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation(['visits', 'records'])
  const visits = useRecords('visits', { petId: pet.id })
  const items = useMemo(() => sortByDate(visits.rows, (row) => row.on).reverse(), [visits.rows])
  const checkups = listOpenCheckups(visits.rows)

  return (
    <RecordTabList
      pet={pet}
      recordType="visits"
      state={visits}
      items={items}
      renderItem={(visit) => <VisitRow visit={visit} />}
      getKey={(visit) => visit.id}
      header={
        checkups.length > 0 && (
          <>
            {checkups.map((record) => (
              <DueRecordRow
                key={record.id}
                pet={pet}
                item={{ recordType: 'visits', record, dueOn: record.next_on }}
                title={t('records:due.checkup')}
                lines={[record.reason]}
              />
            ))}
            <SectionHeader title={t('history')} />
          </>
        )
      }
      empty={
        <EmptyState
          illustration="visits"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
