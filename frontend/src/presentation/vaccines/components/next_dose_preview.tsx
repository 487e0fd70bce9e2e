import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { addToDate } from '@/domain/calendar_date'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'

import { DateField } from '../../components/form/date_field'
import { FormCard } from '../../components/form/form_card'
import { DueDateCard } from '../../records/components/due_date_card'
import { listNextDoses, type NextDose } from '../next_doses'
import {
  getVetDateField,
  listChoices,
  type VaccineChoice,
  type VaccineFormContext,
  type VaccineFormValues
} from '../vaccine_form_model'

interface NextDosePreviewProps {
  context: VaccineFormContext
}

/** The due dates as the form stands, and one field per vaccine for the vet's date. */
export function NextDosePreview({ context }: NextDosePreviewProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const { formatList } = useFormatters()
  const language = useLanguage()
  const { values } = useFormikContext<VaccineFormValues>()
  const choices = listChoices(context, values)
  const minimum = values.given_on ? addToDate(values.given_on, 1, 'day') : undefined

  function getName({ group }: VaccineChoice): string {
    return group?.name[language] ?? (values.name.trim() || t('unnamed'))
  }

  function getCardLabel({ source, choices: dueChoices }: NextDose): string {
    if (dueChoices.length === choices.length) return t(`next.${source}`)
    return t(`next.${source}For`, { names: formatList(dueChoices.map(getName)) })
  }

  function getFieldLabel(choice: VaccineChoice): string {
    if (choices.length > 1) return t('fields.vetDateFor', { name: getName(choice) })
    return t(choice.group ? 'fields.vetOverride' : 'fields.vetDate')
  }

  return (
    <>
      {listNextDoses(choices).map((nextDose) => (
        <DueDateCard
          key={`${nextDose.source}/${nextDose.date}`}
          label={getCardLabel(nextDose)}
          date={nextDose.date}
          message={t(`next.${nextDose.source}Message`)}
        />
      ))}
      <FormCard title={choices.length > 1 ? t('fields.vetOverride') : undefined}>
        {choices.length === 0 && (
          <DateField
            name={getVetDateField()}
            label={t('fields.vetOverride')}
            minimum={minimum}
            isClearable
          />
        )}
        {choices.map((choice) => (
          <DateField
            key={choice.vetDateField}
            name={choice.vetDateField}
            label={getFieldLabel(choice)}
            hint={choice.group || choice.vetNext ? undefined : t('noDate.message')}
            minimum={minimum}
            isClearable
          />
        ))}
      </FormCard>
    </>
  )
}
