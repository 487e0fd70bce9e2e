import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Stamp } from '@/domain/records'
import type { StampSlot } from '@/domain/stamp_album'
import { uncapitalizeText } from '@/i18n/formatters'
import { useLanguage } from '@/i18n/use_formatters'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { ProgressBar } from '../../components/progress_bar'
import { useMemberName } from '../../records/use_member_name'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useSlotText } from '../use_slot_text'

interface SlotDescriptionProps {
  slot: StampSlot
}

export function SlotDescription({ slot }: SlotDescriptionProps): ReactNode {
  const { t } = useTranslation('stamps')
  const language = useLanguage()
  const getMemberName = useMemberName()
  const { title, status } = useSlotText(slot)
  const { rule, stamp, progress } = slot

  function describeOrigin({ created_by: userId }: Stamp): string {
    if (!rule) return t('claim.claimedBy', { name: getMemberName(userId) })
    const hint = rule.hint[language]
    return slot.isCounted ? t('slot.achieved', { hint: uncapitalizeText(hint) }) : hint
  }

  if (stamp) {
    return (
      <View style={styles.description}>
        <AppText variant="bodyBold" align="center">
          {status}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {describeOrigin(stamp)}
        </AppText>
        <View>
          <SyncBadge recordId={stamp.id} />
        </View>
      </View>
    )
  }
  if (progress === null) return <AppText align="center">{t('slot.inactivePet')}</AppText>
  if (!rule) return <AppText align="center">{t('claim.explanation')}</AppText>

  return (
    <View style={styles.description}>
      <AppText align="center">{rule.hint[language]}</AppText>
      <ProgressBar fraction={progress / rule.threshold} label={title} />
      <AppText variant="captionMedium" color={colors.textSecondary} align="center">
        {progress === rule.threshold ? t('slot.awaitingServer') : status}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ description: { alignItems: 'center', gap: spacing.sm } })
