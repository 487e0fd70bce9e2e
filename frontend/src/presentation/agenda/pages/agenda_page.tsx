import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listAgendaItems } from '@/domain/agenda'
import type { CalendarDate } from '@/domain/calendar_date'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useActivePets, useHousehold } from '@/sync/hooks/use_household'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { useToday } from '../../components/use_now'
import { LoadBoundary } from '../../errors/load_boundary'
import { AddRecordSheet } from '../../home/components/add_record_sheet'
import { useAddPet } from '../../pets/use_add_pet'
import { AgendaCalendar } from '../components/agenda_calendar'
import { AgendaFilters } from '../components/agenda_filters'
import { AgendaItemRow } from '../components/agenda_item_row'
import { DoseHorizonNote } from '../components/dose_horizon_note'
import { useAgendaEvents, type AgendaFilter } from '../use_agenda_events'

export function AgendaPage(): ReactNode {
  const { t } = useTranslation(['agenda', 'common', 'home'])
  const { isOwner, canRecord } = useHousehold()
  const pets = useActivePets()
  const today = useToday()
  const syncNow = useSyncNow()
  const addPet = useAddPet()
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
  // Null stands for today, so that the page follows the date past midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null)
  const [chosenFilter, setFilter] = useState<AgendaFilter>({ petId: null, category: null })

  const selectedDate = chosenDate ?? today
  const hasPets = pets.length > 0
  // The chosen pet may have been archived since, and with one pet left there is no pet filter.
  const isPetAvailable = pets.length > 1 && pets.some(({ id }) => id === chosenFilter.petId)
  const filter = isPetAvailable ? chosenFilter : { ...chosenFilter, petId: null }
  const isFiltered = filter.petId !== null || filter.category !== null
  const { events, ...loadState } = useAgendaEvents(selectedDate, filter)
  const isLoaded = !loadState.isLoading && !loadState.error
  const isEmpty = isLoaded && events.length === 0 && (!hasPets || (!isFiltered && !chosenDate))
  const addAction = {
    icon: Plus,
    label: t('home:add.title'),
    onPress: () => setIsAddSheetOpen(true)
  }

  return (
    <Page
      title={t('common:tabs.agenda')}
      leading="none"
      body="fixed"
      actions={canRecord && hasPets ? [addAction] : []}
    >
      <PageList
        items={isLoaded && !isEmpty ? listAgendaItems(events, selectedDate, today) : []}
        renderItem={(item) => (
          <AgendaItemRow
            item={item}
            selectedDate={selectedDate}
            isFiltered={isFiltered}
            onShowOverdue={() => setChosenDate(null)}
          />
        )}
        getKey={(item) => item.key}
        getItemType={(item) => item.kind}
        onRefresh={syncNow}
        header={
          <>
            <AgendaCalendar
              selectedDate={selectedDate}
              onSelect={(date) => setChosenDate(date === today ? null : date)}
              events={events}
            />
            {!isEmpty && <AgendaFilters pets={pets} filter={filter} onChange={setFilter} />}
          </>
        }
        footer={<DoseHorizonNote date={selectedDate} />}
        empty={
          <LoadBoundary state={loadState}>
            <EmptyState
              illustration="agenda"
              title={t('empty.title')}
              message={t('empty.message')}
              action={
                isOwner && !hasPets ? { label: t('empty.addPet'), onPress: addPet } : undefined
              }
            />
          </LoadBoundary>
        }
      />
      <AddRecordSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Page>
  )
}
