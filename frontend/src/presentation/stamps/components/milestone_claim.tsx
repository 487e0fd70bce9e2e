import Calendar from 'lucide-react-native/icons/calendar'
import StampIcon from 'lucide-react-native/icons/stamp'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toLocalInstant, type CalendarDate } from '@/domain/calendar_date'
import type { Pet } from '@/domain/records'
import { getStampDate, type StampSlot } from '@/domain/stamp_album'
import { useFormatters } from '@/i18n/use_formatters'
import { useRecordWriter } from '@/sync/hooks/use_account'

import { useGuideProgress } from '../../book/use_guide_progress'
import { Button } from '../../components/button'
import { DateTimeDialog } from '../../components/form/date_time_dialog'
import { Field } from '../../components/form/field'
import { PickerInput } from '../../components/form/picker_input'
import { useToday } from '../../components/use_now'
import { useAction } from '../../errors/use_action'

interface MilestoneClaimProps {
  pet: Pet
  slot: StampSlot
}

/** Claims a milestone on a chosen date, or corrects the date of a claimed one. */
export function MilestoneClaim({ pet, slot }: MilestoneClaimProps): ReactNode {
  const { t } = useTranslation(['stamps', 'common'])
  const { formatDateNearToday } = useFormatters()
  const writer = useRecordWriter()
  const { completeStep } = useGuideProgress()
  const today = useToday()
  const [date, setDate] = useState(today)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { stamp, definition } = slot

  const save = useAction(async (newDate: CalendarDate) => {
    // Noon is the same day for members in neighbouring time zones.
    const awarded_at = toLocalInstant(newDate, '12:00').toISOString()
    if (stamp) return writer.updateRecord('stamps', stamp, { awarded_at })
    const fields = { pet_id: pet.id, code: definition.code, awarded_at, source: 'claimed' as const }
    await writer.createRecord('stamps', pet.household_id, fields)
    completeStep('fillStamps')
  })

  function confirmDate(newDate: CalendarDate): void {
    setIsPickerOpen(false)
    if (stamp) save.run(newDate)
    else setDate(newDate)
  }

  return (
    <>
      {stamp ? (
        <Button
          variant="tinted"
          icon={Calendar}
          label={t('claim.changeDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <Field label={t('claim.date')}>
            <PickerInput
              label={t('claim.date')}
              text={formatDateNearToday(date, today)}
              placeholder={t('common:form.chooseDate')}
              icon={Calendar}
              isInvalid={false}
              onPress={() => setIsPickerOpen(true)}
            />
          </Field>
          <Button
            icon={StampIcon}
            label={t('claim.confirm')}
            isLoading={save.isRunning}
            onPress={() => save.run(date)}
          />
        </>
      )}
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          title={t('claim.date')}
          value={stamp ? getStampDate(stamp) : date}
          minimum={pet.is_birth_date_estimated ? undefined : (pet.birth_date ?? undefined)}
          maximum={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
