import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { DueItem } from '@/domain/due_items'
import type { Pet } from '@/domain/records'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useCanRecord } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { useAction } from '../../errors/use_action'
import { useDueText } from '../use_due_text'
import { DueDateCard } from './due_date_card'

interface DueSectionProps {
  pet: Pet
  item: DueItem
  /** Says where the date came from. */
  message: string
}

/** A record's next date on its detail page, with the choice to dismiss or resume its reminder. */
export function DueSection({ pet, item, message }: DueSectionProps): ReactNode {
  const { t } = useTranslation('records')
  const writer = useRecordWriter()
  const canRecord = useCanRecord(pet)
  const dueText = useDueText()(item.dueOn)
  const toggle = useAction(() =>
    writer.updateRecord(item.recordType, item.record, { is_dismissed: !item.record.is_dismissed })
  )

  if (item.record.is_dismissed) {
    return (
      <Banner
        tone="info"
        icon={BellOff}
        message={t('due.dismissedMessage')}
        action={canRecord ? { label: t('due.resume'), onPress: toggle.run } : undefined}
      />
    )
  }
  return (
    <>
      <DueDateCard
        label={dueText.relative}
        date={item.dueOn}
        message={message}
        isOverdue={dueText.isOverdue && pet.active}
      />
      {canRecord && (
        <Button variant="text" icon={BellOff} label={t('due.dismiss')} onPress={toggle.run} />
      )}
    </>
  )
}
