import { useTranslation } from 'react-i18next'

import type { CalendarDate } from '@/domain/calendar_date'
import { findWeightWarning } from '@/domain/weight'
import { useFormatters } from '@/i18n/use_formatters'

import { useConfirm } from '../components/use_confirm'
import type { RecordFormProps } from '../records/record_views'
import { formatWeight } from './weight_text'

/** Returns a function that asks about an unusual weight, and resolves to whether to save it. */
export function useWeightConfirmation({
  pet,
  record,
  history
}: RecordFormProps<'weights'>): (kg: number, on: CalendarDate) => Promise<boolean> {
  const { t } = useTranslation('weights')
  const formatters = useFormatters()
  const confirm = useConfirm()

  return async (kg, on) => {
    const warning = findWeightWarning(pet, { kg, on }, history)
    if (!warning || kg === Number(record?.kg)) return true
    return confirm({
      title: t('warning.title', { weight: formatWeight(formatters, pet.species, kg) }),
      message:
        warning.kind === 'large_change'
          ? t('warning.large_change', {
              weight: formatWeight(formatters, pet.species, warning.previous.kg),
              date: formatters.formatDate(warning.previous.on)
            })
          : t(`warning.${warning.kind}`),
      confirmLabel: t('warning.confirm'),
      cancelLabel: t('warning.cancel')
    })
  }
}
