import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { StampSlot } from '@/domain/stamp_album'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useSlotText } from '../use_slot_text'
import { SlotArtwork } from './slot_artwork'

/** With less room than this for the title, at the normal font size, the button moves below it. */
const MINIMUM_TITLE_WIDTH = 96

interface MilestoneRowProps {
  slot: StampSlot
  canClaim: boolean
  onPress(): void
}

export function MilestoneRow({ slot, canClaim, onPress }: MilestoneRowProps): ReactNode {
  const { t } = useTranslation('stamps')
  const { title, status } = useSlotText(slot)
  const { fontScale } = useWindowDimensions()
  const { stamp } = slot
  const isClaimable = canClaim && !stamp

  return (
    <Card style={styles.row} onPress={isClaimable ? undefined : onPress}>
      <SlotArtwork slot={slot} size={56} />
      <View style={[styles.texts, { flexBasis: MINIMUM_TITLE_WIDTH * fontScale }]}>
        <AppText variant="bodyMedium">{title}</AppText>
        {!isClaimable && <AppText variant="caption">{status}</AppText>}
        {stamp && <SyncBadge recordId={stamp.id} />}
      </View>
      {isClaimable && (
        <Button
          size="small"
          variant="outline"
          label={t('claim.action')}
          accessibilityLabel={t('claim.actionFor', { title })}
          onPress={onPress}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm
  },
  texts: { flexGrow: 1, flexShrink: 1 }
})
