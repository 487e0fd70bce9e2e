import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated'

import type { Stamp } from '@/domain/records'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePet } from '@/sync/hooks/use_household'
import { BAR_MAXIMUM_FONT_SCALE, colors, radius, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useFocusedBodyTop } from '../../components/use_focused_body_top'
import { StampArtwork } from './stamp_artwork'
import { StampImprint } from './stamp_imprint'

const STAMP_SIZE = 44
/** Leaves the button at the end of a row visible, such as a dose's Give. */
const RIGHT_INSET = 128

interface CelebrationToastProps {
  stamp: Stamp
  /** How many more stamps arrived with `stamp`. */
  otherCount: number
}

/** Sits below the header and takes no touches, so it never blocks Back, Give or a call. */
export function CelebrationToast({ stamp, otherCount }: CelebrationToastProps): ReactNode {
  const { t } = useTranslation('stamps')
  const language = useLanguage()
  const bodyTop = useFocusedBodyTop()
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
      style={[styles.toast, { top: bodyTop + spacing.xs }]}
    >
      <StampImprint size={STAMP_SIZE}>
        <StampArtwork definition={definition} size={STAMP_SIZE} />
      </StampImprint>
      <View style={styles.texts}>
        <AppText variant="small" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
          {heading}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}>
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
    right: RIGHT_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadows.floating
  },
  texts: { flex: 1 }
})
