import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@/i18n/use_formatters'
import { useAccount, useCatalog } from '@/sync/hooks/use_account'

import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { StickerScanCard } from '../../sticker/components/sticker_scan_card'
import { NextDosePreview } from '../components/next_dose_preview'
import { VaccineChoiceFields } from '../components/vaccine_choice_fields'
import { saveVaccines } from '../save_vaccines'
import { getInitialValues } from '../vaccine_form_model'
import { createVaccineSchema } from '../vaccine_form_schema'

export function VaccineFormPage(props: RecordFormProps<'vaccines'>): ReactNode {
  const { pet, record, history } = props
  const { t } = useTranslation('vaccines')
  const language = useLanguage()
  const today = useToday()
  const { engine } = useAccount()
  const context = { ...props, catalog: useCatalog() }

  return (
    <RecordForm
      recordType="vaccines"
      pet={pet}
      record={record}
      initialValues={getInitialValues(context, today)}
      validationSchema={createVaccineSchema(context)}
      onSubmit={(values) =>
        saveVaccines(engine, context, { ...values, given_on: values.given_on ?? today }, language)
      }
    >
      <StickerScanCard context={context} />
      <FormCard>
        <VaccineChoiceFields context={context} />
        <FieldRow>
          <DateField name="given_on" label={t('fields.date')} isRequired maximum={today} />
          <TextField
            name="batch"
            label={t('fields.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
        <TextField
          name="product"
          label={t('fields.product')}
          placeholder={t('fields.productPlaceholder')}
          suggestions={history.map((vaccine) => vaccine.product).filter(Boolean)}
        />
      </FormCard>
      <NextDosePreview context={context} />
    </RecordForm>
  )
}
