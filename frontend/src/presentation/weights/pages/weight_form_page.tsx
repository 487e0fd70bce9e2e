import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { parseWeightKg, sortWeights, type WeightUnit } from '@/domain/weight'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'

import { DateField } from '../../components/form/date_field'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { SegmentedControl } from '../../components/segmented_control'
import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { BodyConditionField } from '../components/body_condition_field'
import { useWeightConfirmation } from '../use_weight_confirmation'
import { getInitialValues, WEIGHT_SCHEMA, type WeightFormValues } from '../weight_form_model'
import { formatWeight } from '../weight_text'

const UNITS: WeightUnit[] = ['kg', 'g']

export function WeightFormPage(props: RecordFormProps<'weights'>): ReactNode {
  const { pet, record, history } = props
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const language = useLanguage()
  const today = useToday()
  const saveRecord = useSaveRecord('weights', pet, record)
  const confirmWeight = useWeightConfirmation(props)
  const latest = useMemo(() => sortWeights(history).at(-1), [history])
  const latestText =
    latest &&
    t('fields.latest', {
      weight: formatWeight(formatters, pet.species, latest.kg),
      date: formatters.formatDate(latest.on)
    })

  async function saveWeight({ kg: text, unit, on, bcs }: WeightFormValues): Promise<void | false> {
    const kg = parseWeightKg(text, unit)
    if (kg === null || !(await confirmWeight(kg, on))) return false
    await saveRecord({ kg: kg.toFixed(4), on, bcs })
  }

  return (
    <RecordForm
      recordType="weights"
      pet={pet}
      record={record}
      initialValues={getInitialValues(props, today, language)}
      validationSchema={WEIGHT_SCHEMA}
      onSubmit={saveWeight}
    >
      {({ values, setFieldValue }) => (
        <FormCard>
          <SegmentedControl
            label={t('fields.unit')}
            options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={values.unit}
            onChange={(unit) => void setFieldValue('unit', unit)}
          />
          <TextField
            name="kg"
            label={t('fields.weight')}
            isRequired
            inputMode="decimal"
            suffix={values.unit}
            hint={record ? undefined : latestText}
          />
          <DateField name="on" label={t('fields.date')} isRequired maximum={today} />
          <BodyConditionField species={pet.species} />
        </FormCard>
      )}
    </RecordForm>
  )
}
