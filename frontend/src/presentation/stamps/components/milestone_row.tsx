import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { StampSlot } from '@/domain/stamp_album'

import { Button } from '../../components/button'
import { RECORD_ICONS } from '../../components/record_icons'
import { RecordRow } from '../../components/record_row'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useSlotText } from '../use_slot_text'
import { SlotArtwork } from './slot_artwork'

interface MilestoneRowProps {
  slot: StampSlot
  canClaim: boolean
  onPress(): void
}

export function MilestoneRow({ slot, canClaim, onPress }: MilestoneRowProps): ReactNode {
  const { t } = useTranslation('stamps')
  const { title, status } = useSlotText(slot)
  const { stamp } = slot
  const claimButton = canClaim && !stamp && (
    <Button
      size="small"
      variant="outline"
      label={t('claim.action')}
      accessibilityLabel={t('claim.actionFor', { title })}
      onPress={onPress}
    />
  )

  return (
    <RecordRow
      tone="stamp"
      icon={RECORD_ICONS.stamp}
      leading={<SlotArtwork slot={slot} size={52} />}
      title={title}
      lines={claimButton ? [] : [status]}
      badge={stamp && <SyncBadge recordId={stamp.id} />}
      trailing={claimButton || undefined}
      onPress={claimButton ? undefined : onPress}
    />
  )
}
