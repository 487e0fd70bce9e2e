import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { LayoutAnimationConfig } from 'react-native-reanimated'

import { toCalendarDate } from '@/domain/calendar_date'
import { getDoseContent, getDoseStatus, getDueDate, type DoseEntry } from '@/domain/dose_status'
import { useFormatters } from '@/i18n/use_formatters'
import { useHousehold, usePet } from '@/sync/hooks/use_household'
import { useRecordEdit } from '@/sync/hooks/use_outbox'

import { RecordRow } from '../../components/record_row'
import { useNow } from '../../components/use_now'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { RECORD_KINDS } from '../../records/record_kinds'
import { SyncBadge } from '../../sync/components/sync_badge'
import { getDoseParams } from '../use_dose'
import { useDoseText } from '../use_dose_text'
import { GiveButton } from './give_button'
import { GivenMark } from './given_mark'

const MAXIMUM_NOTE_LENGTH = 160

const STATUS_TONES = {
  given: 'success',
  missed: 'danger',
  skipped: 'neutral',
  pending: 'primary'
} as const

interface DoseRowProps {
  entry: DoseEntry
  /** What the screen around the row does not already say. */
  heading?: 'medicine_and_pet' | 'medicine' | 'time'
  /** Adds the date of a dose that is not due today. */
  showsDate?: boolean
}

/** The dose's page shows the whole text. */
function truncateNote(text: string): string {
  const characters = [...text]
  if (characters.length <= MAXIMUM_NOTE_LENGTH) return text
  return `${characters.slice(0, MAXIMUM_NOTE_LENGTH).join('')}…`
}

/** A dose with its status or its Give button. It opens the dose's page. */
export function DoseRow({
  entry,
  heading = 'medicine_and_pet',
  showsDate = false
}: DoseRowProps): ReactNode {
  const { dose, treatment } = entry
  const { t } = useTranslation('treatments')
  const { formatTime, formatDateNearToday } = useFormatters()
  const { describeAmount, describeStatus } = useDoseText()
  const navigation = useAppNavigation()
  const { canRecord } = useHousehold()
  const pet = usePet(dose.pet_id)
  const hasEdit = useRecordEdit(treatment.id) !== undefined
  const now = useNow()
  if (!pet) return null

  const status = getDoseStatus(dose, now)
  const isOpen =
    (status === 'pending' || status === 'missed') && pet.active && !treatment.stopped_at
  const hasButton = isOpen && canRecord
  const isMuted = status !== 'given' && !isOpen

  const [dueDate, today] = [getDueDate(dose), toCalendarDate(now)]
  const date = showsDate && dueDate !== today ? `${formatDateNearToday(dueDate, today)} · ` : ''
  const time = date + formatTime(new Date(dose.due_at))
  const { medicine } = getDoseContent(entry)
  const titles = { medicine_and_pet: t('dose.title', { medicine, pet: pet.name }), medicine, time }
  const amount = describeAmount(entry)
  const timeAndAmount = date ? [time, amount] : [`${time} · ${amount}`]

  return (
    // Only a mark that appears in a visible row is animated. The key resets a recycled list cell.
    <LayoutAnimationConfig key={dose.id} skipEntering>
      <RecordRow
        {...RECORD_KINDS.treatments}
        testID="dose-row"
        hasShortTrailing
        variant={isMuted ? 'muted' : status === 'missed' ? 'overdue' : 'default'}
        title={titles[heading]}
        lines={[
          ...(heading === 'time' ? [amount] : timeAndAmount),
          truncateNote(treatment.instructions)
        ]}
        status={
          status === 'pending' && hasButton
            ? undefined
            : {
                text: truncateNote(describeStatus(dose, status)),
                tone: isMuted ? 'neutral' : STATUS_TONES[status]
              }
        }
        badge={hasEdit && isOpen && <SyncBadge recordId={treatment.id} />}
        trailing={hasButton && <GiveButton entry={entry} pet={pet} />}
        indicator={status === 'given' && <GivenMark />}
        onPress={() => navigation.navigate('Dose', getDoseParams(dose))}
      />
    </LayoutAnimationConfig>
  )
}
