import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useField } from 'formik'

import { addToDate, type CalendarDate } from '@/domain/calendar_date'
import { spacing } from '@/theme/tokens'

import { ChipGroup } from '../chip_group'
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

/** An optional later date, with chips that set it to a common interval in one tap. */
export function NextDateField({
  startDate,
  intervals,
  ...fieldProps
}: NextDateFieldProps): ReactElement {
  const { t } = useTranslation()
  const [{ value }, , { setValue }] = useField<CalendarDate | null>(fieldProps.name)

  return (
    <View style={styles.field}>
      <DateField {...fieldProps} minimum={addToDate(startDate, 1, 'day')} isClearable />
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
