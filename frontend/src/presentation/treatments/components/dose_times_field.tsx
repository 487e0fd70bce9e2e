import Clock from 'lucide-react-native/icons/clock'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spreadTimes } from '@/domain/dose_schedule'
import { useFormatters } from '@/i18n/use_formatters'
import { spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { ChipGroup } from '../../components/chip_group'
import { DateTimeDialog } from '../../components/form/date_time_dialog'
import { Field } from '../../components/form/field'
import { PickerInput } from '../../components/form/picker_input'
import { useFormField } from '../../components/form/use_form_field'
import { MAXIMUM_TIME_COUNT } from '../treatment_form_model'

const SHORTCUT_HOUR_COUNTS = [8, 12, 24]
const DEFAULT_TIME = '08:00'

interface DoseTimesFieldProps {
  label: string
}

export function DoseTimesField({ label }: DoseTimesFieldProps): ReactNode {
  const { t } = useTranslation('treatments')
  const { formatTime } = useFormatters()
  const { value: times, setValue, error, anchorRef } = useFormField<string[]>('times')
  /** While a shortcut is selected, the other times follow the first one. */
  const [hourCount, setHourCount] = useState<number | null>(null)
  /** `times.length` while a time is being added. */
  const [editedIndex, setEditedIndex] = useState<number | null>(null)

  function applyShortcut(anchorTime: string, selectedHourCount: number): void {
    setHourCount(selectedHourCount)
    setValue(spreadTimes(anchorTime, selectedHourCount))
  }

  /** Without `time`, it removes the one at `index`. */
  function replaceTime(index: number, time?: string): void {
    setEditedIndex(null)
    if (time && index === 0 && hourCount !== null) return applyShortcut(time, hourCount)
    setHourCount(null)
    setValue([...times.slice(0, index), ...(time ? [time] : []), ...times.slice(index + 1)])
  }

  return (
    <Field
      ref={anchorRef}
      label={label}
      isRequired
      error={error}
      hint={hourCount !== null && times.length > 1 ? t('form.shortcutHint') : undefined}
    >
      <ChipGroup
        label={t('form.shortcuts')}
        options={SHORTCUT_HOUR_COUNTS.map((count) => ({
          value: count,
          label: t('form.everyHours', { count })
        }))}
        selectedValues={hourCount === null ? [] : [hourCount]}
        onSelect={(count) => applyShortcut(times[0] ?? DEFAULT_TIME, count)}
      />
      <View style={styles.times}>
        {times.map((time, index) => (
          <View key={index} style={styles.time}>
            <PickerInput
              label={t('form.timeNumber', { number: index + 1 })}
              text={formatTime(time)}
              placeholder=""
              icon={Clock}
              isInvalid={!!error && times.indexOf(time) !== index}
              onPress={() => setEditedIndex(index)}
              onClear={() => replaceTime(index)}
            />
          </View>
        ))}
        {times.length < MAXIMUM_TIME_COUNT && (
          <Button
            size="small"
            variant="tinted"
            icon={Plus}
            label={t('form.addTime')}
            style={styles.time}
            onPress={() => setEditedIndex(times.length)}
          />
        )}
      </View>
      {editedIndex !== null && (
        <DateTimeDialog
          mode="time"
          title={t('form.timeNumber', { number: editedIndex + 1 })}
          value={times[editedIndex] ?? DEFAULT_TIME}
          onConfirm={(time) => replaceTime(editedIndex, time)}
          onCancel={() => setEditedIndex(null)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  time: { flexGrow: 1, minWidth: '45%' }
})
