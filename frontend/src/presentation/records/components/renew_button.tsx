import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { DueItem } from '@/domain/due_items'
import { getDueItemName } from '@/i18n/record_names'
import { useCatalog } from '@/sync/hooks/use_account'

import { Button } from '../../components/button'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface RenewButtonProps {
  item: DueItem
  size: 'small' | 'large'
}

/** Opens the form for the record that follows `item`, filled in from it. */
export function RenewButton({ item, size }: RenewButtonProps): ReactNode {
  const { t } = useTranslation('records')
  const navigation = useAppNavigation()
  const { recordType, record } = item
  const itemLabel = t('due.renewItem', { name: getDueItemName(useCatalog(), item) })

  return (
    <Button
      size={size}
      label={size === 'small' ? t('due.renew') : t(`due.renewNext.${recordType}`)}
      accessibilityLabel={size === 'small' ? itemLabel : undefined}
      onPress={() =>
        navigation.navigate('RecordForm', {
          recordType,
          petId: record.pet_id,
          renewedRecordId: record.id
        })
      }
    />
  )
}
