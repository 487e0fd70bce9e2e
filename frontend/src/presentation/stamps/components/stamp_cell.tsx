import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { StampSlot } from '@/domain/stamp_album'
import type { BookTheme } from '@/theme/book_themes'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useSlotText } from '../use_slot_text'
import { SlotArtwork } from './slot_artwork'

interface StampCellProps {
  slot: StampSlot
  theme: BookTheme
  size: number
  tiltDegrees: number
  canClaim: boolean
  onPress(): void
}

export function StampCell(props: StampCellProps): ReactNode {
  const { slot, theme, size, tiltDegrees, canClaim, onPress } = props
  const { t } = useTranslation('stamps')
  const { title, status } = useSlotText(slot)
  const { stamp, rule } = slot
  const isClaimable = canClaim && !stamp && !rule

  return (
    <Touchable aria-label={`${title}, ${status}`} onPress={() => onPress()} style={styles.cell}>
      <View style={stamp && { transform: [{ rotate: `${tiltDegrees}deg` }] }}>
        <SlotArtwork slot={slot} size={size} theme={theme} />
      </View>
      <AppText
        variant={size < 88 ? 'small' : 'captionMedium'}
        color={stamp ? theme.ink : theme.secondaryInk}
        align="center"
      >
        {title}
      </AppText>
      {stamp && (
        <View>
          <SyncBadge recordId={stamp.id} />
        </View>
      )}
      {!stamp && (
        <View style={isClaimable && [styles.claim, { borderColor: theme.accent }]}>
          <AppText
            variant="small"
            color={isClaimable ? theme.accent : theme.secondaryInk}
            align="center"
          >
            {isClaimable ? t('claim.action') : status}
          </AppText>
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
  claim: {
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.pill
  }
})
