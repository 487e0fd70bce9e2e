import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { addToDate } from '@/domain/calendar_date'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'

import { DateField } from '../../components/form/date_field'
import { FormCard } from '../../components/form/form_card'
import { DueDateCard } from '../../records/components/due_date_card'
import { listChoices, type VaccineFormContext, type VaccineFormValues } from '../vaccine_form_model'

interface NextDosePreviewProps {
  context: VaccineFormContext
}

/** The next due date as the form stands, and the field with which the vet's date replaces it. */
export function NextDosePreview({ context }: NextDosePreviewProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const { formatList } = useFormatters()
  const language = useLanguage()
  const { values } = useFormikContext<VaccineFormValues>()
  const choices = listChoices(context, values)
  const suggestedDates = [
    ...new Set(choices.flatMap((choice) => choice.suggestedNext ?? []))
  ].sort()
  const hasFreeText = choices.some((choice) => !choice.group)

  function getLabel(date: string): string {
    const groups = choices.flatMap(
      (choice) => (choice.suggestedNext === date && choice.group) || []
    )
    if (groups.length === choices.length) return t('next.suggested')
    return t('next.suggestedFor', {
      names: formatList(groups.map((group) => group.name[language]))
    })
  }

  return (
    <>
      {values.vet_next ? (
        <DueDateCard label={t('next.vet')} date={values.vet_next} message={t('next.vetMessage')} />
      ) : (
        suggestedDates.map((date) => (
          <DueDateCard
            key={date}
            label={getLabel(date)}
            date={date}
            message={t('next.suggestedMessage')}
          />
        ))
      )}
      <FormCard>
        <DateField
          name="vet_next"
          label={t(hasFreeText ? 'fields.vetDate' : 'fields.vetOverride')}
          hint={hasFreeText && !values.vet_next ? t('noDate.message') : undefined}
          minimum={values.given_on ? addToDate(values.given_on, 1, 'day') : undefined}
          isClearable
        />
      </FormCard>
    </>
  )
}
