import type { LucideIcon } from 'lucide-react-native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { useTranslation } from 'react-i18next'

import { listDueItems } from '@/domain/due_items'
import { getPetStatus } from '@/domain/pet_status'
import type { Pet } from '@/domain/records'
import { getDueItemName, getVaccineName } from '@/i18n/record_names'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useDueRecords } from '@/sync/hooks/use_due_items'
import type { ToneName } from '@/theme/tokens'

import { useToday } from '../components/use_now'
import type { PetRecordTab } from '../pet_record/routes'
import { useDueText } from '../records/use_due_text'

export interface PetStatusText {
  title: string
  detail: string
  tone: ToneName
  icon: LucideIcon
  /** The tab of the pet record that the status is about. */
  tab: PetRecordTab
}

/** Returns null until the pet's records have been read. */
export function usePetStatusText(pet: Pet): PetStatusText | null {
  const { t } = useTranslation('home')
  const language = useLanguage()
  const catalog = useCatalog()
  const today = useToday()
  const getDueText = useDueText()
  const { records, isLoading, error } = useDueRecords({ petId: pet.id })
  if (isLoading || error) return null

  const dueItems = listDueItems(catalog, records)
  const status = getPetStatus(catalog, { pet, vaccines: records.vaccines, dueItems }, today)
  if (status.kind === 'due') {
    const { isOverdue, relative } = getDueText(status.item.dueOn)
    return {
      title: getDueItemName(catalog, status.item),
      detail: relative,
      tone: isOverdue ? 'danger' : 'primary',
      icon: isOverdue ? CircleAlert : CalendarClock,
      tab: status.item.recordType
    }
  }

  const notice = { icon: Info, tab: 'vaccines', detail: t(`status.${status.kind}`) } as const
  switch (status.kind) {
    case 'ask_vet':
      return { ...notice, tone: 'warning', title: status.group.name[language] }
    case 'needs_date':
      return { ...notice, tone: 'warning', title: getVaccineName(catalog, status.vaccine) }
    case 'no_vaccines':
    case 'nothing_due':
      return { ...notice, tone: 'neutral', title: t('status.vaccines') }
  }
}
