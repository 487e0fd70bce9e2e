import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { addToDate } from '@/domain/calendar_date'
import { useFormatters } from '@/i18n/use_formatters'
import { usePlan } from '@/sync/hooks/use_plan'

import { ChipGroup } from '../../components/chip_group'
import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'
import { useToday } from '../../components/use_now'
import { useAction } from '../../errors/use_action'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'

const DAY_COUNTS = [1, 3, 7, 15, 30]

export function DaysField(): ReactNode {
  const { t } = useTranslation(['vet_links', 'common'])
  const { formatDate } = useFormatters()
  const today = useToday()
  const maximumDays = usePlan().limits.vet_link_days
  const { checkLimit } = useUpgradePrompt()
  const { value, setValue } = useFormField<number>('days')
  const selection = useAction(async (days: number) => {
    if (await checkLimit('vet_link_days', days)) setValue(days)
  })

  return (
    <Field
      label={t('form.days')}
      hint={t('form.daysHint', { date: formatDate(addToDate(today, value, 'day'), 'weekday') })}
    >
      <ChipGroup
        label={t('form.days')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('common:duration.days', { count }),
          icon: count > maximumDays ? Lock : undefined
        }))}
        selectedValues={[value]}
        onSelect={selection.run}
      />
    </Field>
  )
}
