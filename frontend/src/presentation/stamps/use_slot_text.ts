import { useTranslation } from 'react-i18next'

import { getStampDate, type StampSlot } from '@/domain/stamp_album'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'

interface SlotText {
  title: string
  /** The date on which the stamp was earned, or the progress towards it. */
  status: string
}

export function useSlotText({ definition, rule, stamp, progress }: StampSlot): SlotText {
  const { t } = useTranslation('stamps')
  const { formatDate } = useFormatters()
  const title = definition.title[useLanguage()]

  if (stamp) return { title, status: formatDate(getStampDate(stamp), 'long') }
  if (!rule) return { title, status: t('slot.unclaimed') }
  if (progress === null) return { title, status: t('slot.unearned') }
  return { title, status: t('slot.progress', { progress, threshold: rule.threshold }) }
}
