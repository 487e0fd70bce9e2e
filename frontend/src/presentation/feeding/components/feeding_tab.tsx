import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toClockTime } from '@/domain/calendar_date'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { useNow } from '../../components/use_now'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { FeedingRow } from './feeding_row'

export function FeedingTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('feeding')
  const currentTime = toClockTime(useNow())
  const feedingSlots = useRecords('feeding_slots', { petId: pet.id })
  const slots = [...feedingSlots.rows].sort(
    (first, second) =>
      first.time.localeCompare(second.time) || first.food.localeCompare(second.food)
  )
  const nextTime = (slots.find((slot) => slot.time >= currentTime) ?? slots[0])?.time

  return (
    <RecordTabList
      pet={pet}
      recordType="feeding_slots"
      state={feedingSlots}
      items={slots}
      renderItem={(slot) => (
        <FeedingRow slot={slot} isNext={pet.active && slot.time === nextTime} />
      )}
      getKey={(slot) => slot.id}
      footer={slots.length > 0 && <Note text={t('noReminders')} />}
      empty={
        <EmptyState
          illustration="feeding"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
