import { useField } from 'formik'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { addToDate, type CalendarDate } from '@/domain/calendar_date'
import { spacing } from '@/theme/tokens'

import { ChipGroup } from '../chip_group'
import { useToday } from '../use_now'
import { DateField } from './date_field'
import type { FormFieldProps } from './field'

export interface DateInterval {
  count: number
  unit: 'day' | 'week' | 'month'
}

interface NextDateFieldProps extends FormFieldProps {
  /** The date that the intervals count from. The value must be later. */
  startDate: CalendarDate
  intervals: readonly DateInterval[]
}

/** An optional due date, with chips that set it to a common interval in one tap. */
export function NextDateField({
  startDate,
  intervals,
  hint,
  ...fieldProps
}: NextDateFieldProps): ReactElement {
  const { t } = useTranslation(['common', 'records'])
  const today = useToday()
  const [{ value }, , { setValue }] = useField<CalendarDate | null>(fieldProps.name)
  const reminderNotice = value && value > today ? t('records:due.reminderNotice') : undefined

  return (
    <View style={styles.field}>
      <DateField
        {...fieldProps}
        hint={[hint, reminderNotice].filter(Boolean).join(' ')}
        minimum={addToDate(startDate, 1, 'day')}
        isClearable
      />
      <ChipGroup
        label={fieldProps.label}
        options={intervals.map(({ count, unit }) => ({
          value: addToDate(startDate, count, unit),
          label: t(`duration.${unit}s`, { count })
        }))}
        selectedValues={value ? [value] : []}
        onSelect={(date) => void setValue(date)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.md }
})
