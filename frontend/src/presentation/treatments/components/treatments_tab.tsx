import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Treatment } from '@/domain/records'
import { isCurrent } from '@/domain/treatment_course'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { SectionHeader } from '../../components/section_header'
import { useNow } from '../../components/use_now'
import { PetRecordRow } from '../../records/components/pet_record_row'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { useTreatmentText } from '../use_treatment_text'
import { TodayDoses } from './today_doses'

type Section = 'current' | 'past'
type ListItem = Section | Treatment

function listItems(treatments: Treatment[], now: Date): ListItem[] {
  const newestFirst = [...treatments].sort((first, second) =>
    (second.start + second.created_at).localeCompare(first.start + first.created_at)
  )
  return (['current', 'past'] as const).flatMap((section) => {
    const rows = newestFirst.filter((row) => isCurrent(row, now) === (section === 'current'))
    return rows.length > 0 ? [section, ...rows] : []
  })
}

export function TreatmentsTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { describeCourse, describeSchedule } = useTreatmentText()
  const treatments = useRecords('treatments', { petId: pet.id })
  const now = useNow()

  function renderItem(item: ListItem): ReactElement {
    if (typeof item === 'string') return <SectionHeader title={t(`sections.${item}`)} />
    const isPast = !isCurrent(item, now)
    return (
      <PetRecordRow
        recordType="treatments"
        record={item}
        variant={isPast ? 'muted' : 'default'}
        title={item.medicine}
        lines={[item.dose, describeSchedule(item)]}
        status={{ text: describeCourse(item, now), tone: isPast ? 'neutral' : 'medicine' }}
      />
    )
  }

  return (
    <RecordTabList
      pet={pet}
      recordType="treatments"
      state={treatments}
      items={listItems(treatments.rows, now)}
      renderItem={renderItem}
      getKey={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      header={<TodayDoses petId={pet.id} />}
      empty={
        <EmptyState
          illustration="treatments"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
