import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { parseAmountCop } from '@/domain/amount'
import { useFormatters } from '@/i18n/use_formatters'

import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FormCard } from '../../components/form/form_card'
import { MAXIMUM_NAME_LENGTH } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'
import { useToday } from '../../components/use_now'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { useSaveRecord } from '../../records/use_save_record'
import { CATEGORY_APPEARANCES, EXPENSE_CATEGORIES } from '../expense_categories'
import { EXPENSE_SCHEMA, type ExpenseFormValues } from '../expense_form_model'

export function ExpenseFormPage({ pet, record, history }: RecordFormProps<'expenses'>): ReactNode {
  const { t } = useTranslation('expenses')
  const { formatCop, formatDecimal } = useFormatters()
  const today = useToday()
  const saveRecord = useSaveRecord('expenses', pet, record)
  const initialValues: ExpenseFormValues = {
    amount_cop: record ? formatDecimal(record.amount_cop) : '',
    category: record?.category ?? null,
    on: record?.on ?? today,
    note: record?.note ?? ''
  }

  async function saveExpense({ category, ...values }: ExpenseFormValues): Promise<void | false> {
    const amountCop = parseAmountCop(values.amount_cop)
    if (amountCop === null || category === null) return false
    await saveRecord({ ...values, category, amount_cop: amountCop })
  }

  function describeAmount(text: string): string {
    const amountCop = parseAmountCop(text)
    return amountCop === null
      ? t('fields.amountHint')
      : t('fields.amountPreview', { amount: formatCop(amountCop) })
  }

  return (
    <RecordForm
      recordType="expenses"
      pet={pet}
      record={record}
      initialValues={initialValues}
      validationSchema={EXPENSE_SCHEMA}
      onSubmit={saveExpense}
    >
      {({ values }) => (
        <FormCard>
          <TextField
            name="amount_cop"
            label={t('fields.amount')}
            isRequired
            inputMode="numeric"
            maxLength={MAXIMUM_NAME_LENGTH}
            suffix="COP"
            hint={describeAmount(values.amount_cop)}
          />
          <ChoiceField
            name="category"
            label={t('fields.category')}
            isRequired
            options={EXPENSE_CATEGORIES.map((value) => ({
              value,
              label: t(`categories.${value}`),
              icon: CATEGORY_APPEARANCES[value].icon
            }))}
          />
          <DateField name="on" label={t('fields.date')} isRequired maximum={today} />
          <TextField
            name="note"
            label={t('fields.note')}
            placeholder={t('fields.notePlaceholder')}
            suggestions={history
              .filter(({ category, note }) => note && category === values.category)
              .map(({ note }) => note)}
          />
        </FormCard>
      )}
    </RecordForm>
  )
}
