import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { clamp } from 'react-native-reanimated'

import type { Appearance } from '@/domain/book_access'
import type { Pet } from '@/domain/records'
import { useHousehold } from '@/sync/hooks/use_household'
import { bookThemes } from '@/theme/book_themes'
import { BAR_MAXIMUM_FONT_SCALE, fonts, radius, shadows } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { DecoratedPortrait } from './decorated_portrait'
import { ThemedSurface } from './themed_surface'

/** The cover's width at which `unit` is one point. */
const REFERENCE_WIDTH = 340
const NAME_FONT_SIZE = { minimum: 20, maximum: 40 }
/** The font size at which a name of one character would span the label. */
const NAME_FIT_FACTOR = 330

interface BookCoverProps {
  pet: Pet
  appearance: Appearance
  /** Sizes the portrait and the label. The cover itself fills its parent. */
  width: number
  isMiniature?: boolean
}

export function BookCover({ pet, appearance, width, isMiniature }: BookCoverProps): ReactNode {
  const { t } = useTranslation('book')
  const { household } = useHousehold()
  const theme = bookThemes[appearance.theme]
  const unit = width / REFERENCE_WIDTH
  const nameSize =
    clamp(NAME_FIT_FACTOR / pet.name.length, NAME_FONT_SIZE.minimum, NAME_FONT_SIZE.maximum) * unit
  const captionProps = {
    color: theme.secondaryInk,
    align: 'center',
    numberOfLines: 2,
    maxFontSizeMultiplier: BAR_MAXIMUM_FONT_SCALE
  } as const

  return (
    <ThemedSurface
      theme={appearance.theme}
      surface="cover"
      scale={Math.max(0.6, unit)}
      style={styles.cover}
    >
      <DecoratedPortrait pet={pet} decoration={appearance.decoration} size={300 * unit} />
      <View
        style={[
          styles.label,
          { width: 260 * unit, padding: 7 * unit, backgroundColor: theme.paper.color }
        ]}
      >
        <View style={[styles.stitching, { padding: 12 * unit, borderColor: theme.line }]}>
          {!isMiniature && (
            <AppText variant="label" {...captionProps}>
              {t('cover.bookOf')}
            </AppText>
          )}
          <AppText
            color={theme.ink}
            align="center"
            numberOfLines={3}
            allowFontScaling={false}
            style={{ fontFamily: fonts.bold, fontSize: nameSize, lineHeight: nameSize * 1.3 }}
          >
            {pet.name}
          </AppText>
          {!isMiniature && (
            <AppText variant="caption" {...captionProps}>
              {household.name}
            </AppText>
          )}
        </View>
      </View>
    </ThemedSurface>
  )
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: '6%' },
  label: { borderRadius: radius.row, ...shadows.floating },
  stitching: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: radius.input }
})
