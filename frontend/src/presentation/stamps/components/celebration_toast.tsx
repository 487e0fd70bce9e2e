import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Stamp } from '@/domain/records'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePet } from '@/sync/hooks/use_household'
import { BAR_MAXIMUM_FONT_SCALE, colors, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useScaledWidth } from '../../components/use_scaled_width'
import { MINIMUM_INLINE_HEADING_WIDTH } from '../../home/components/home_heading'
import { StampArtwork } from './stamp_artwork'
import { StampImprint } from './stamp_imprint'

const STAMP_SIZE = 44
/** Leaves the emergency button of Home's header visible. */
const RIGHT_INSET = 160

interface CelebrationToastProps {
  stamp: Stamp
  /** How many more stamps arrived with `stamp`. */
  otherCount: number
}

/** Covers only part of the header and takes no touches, so it never blocks Give or a call. */
export function CelebrationToast({ stamp, otherCount }: CelebrationToastProps): ReactNode {
  const { t } = useTranslation('stamps')
  const language = useLanguage()
  const insets = useSafeAreaInsets()
  // In a stacked heading the emergency button is on the second line, below the toast.
  const right = useScaledWidth() < MINIMUM_INLINE_HEADING_WIDTH ? spacing.sm : RIGHT_INSET
  const pet = usePet(stamp.pet_id)
  const definition = useCatalog().stamps.find(({ code }) => code === stamp.code)
  const heading =
    otherCount > 0
      ? t('celebration.several', { count: otherCount + 1 })
      : t('celebration.single', { name: pet?.name })
  const announcement = pet && definition && `${heading} ${definition.title[language]}`

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement])

  if (!pet || !definition) return null

  return (
    <Animated.View
      testID="stamp-celebration"
      entering={FadeInUp.duration(180)}
      exiting={FadeOut.duration(180)}
      style={[styles.toast, { top: insets.top + 2, right }]}
    >
      <StampImprint size={STAMP_SIZE}>
        <StampArtwork definition={definition} size={STAMP_SIZE} />
      </StampImprint>
      <View style={styles.texts}>
        <AppText variant="small" numberOfLines={2} maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {heading}
        </AppText>
        <AppText variant="label" numberOfLines={3} maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {definition.title[language]}
        </AppText>
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.floating
  },
  texts: { flex: 1 }
})
