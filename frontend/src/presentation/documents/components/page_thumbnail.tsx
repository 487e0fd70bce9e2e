import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'

interface PageThumbnailProps {
  uri: string
  pageNumber: number
  isSelected?: boolean
  onPress: () => void
}

/** A scanned page, as wide as its parent. */
export function PageThumbnail({
  uri,
  pageNumber,
  isSelected = false,
  onPress
}: PageThumbnailProps): ReactNode {
  const { t } = useTranslation('documents')
  return (
    <Touchable
      aria-label={t('pageNumber', { pageNumber })}
      onPress={() => onPress()}
      style={[styles.frame, isSelected && styles.selected]}
    >
      <Image source={uri} cachePolicy="memory" contentFit="contain" style={styles.image} />
      <View style={styles.badge}>
        <AppText
          variant="small"
          color={colors.onPrimary}
          maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
        >
          {pageNumber}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.dashedBorder,
    overflow: 'hidden',
    backgroundColor: colors.neutralTint
  },
  selected: { borderWidth: 3, borderColor: colors.highlight },
  image: { flex: 1 },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryDark
  }
})
