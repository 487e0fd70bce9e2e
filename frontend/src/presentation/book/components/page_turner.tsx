import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { BookTheme } from '@/theme/book_themes'
import { colors, shadows, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { playHaptic } from '../../components/haptics'
import { IconButton } from '../../components/icon_button'
import { ProgressBar } from '../../components/progress_bar'
import { bookShape } from './themed_surface'
import { TurningLeaf } from './turning_leaf'

const TURN_ANIMATION = { duration: 520, easing: Easing.out(Easing.cubic) }
/** A released page goes on as if it kept its speed for this long. */
const MOMENTUM_SECONDS = 0.2
/** The fraction of the screen's width that a drag must cover to turn the page. */
const TURN_THRESHOLD = 0.25
const DRAG_SLOP = 12

interface PageTurnerProps {
  /** Each page needs a key. Only the current page and its neighbours are mounted. */
  pages: ReactElement[]
  theme: BookTheme
}

export function PageTurner({ pages, theme }: PageTurnerProps): ReactNode {
  const { t } = useTranslation('book')
  const { width } = useWindowDimensions()
  const [pageIndex, setPageIndex] = useState(0)
  const position = useSharedValue(0)
  const lastIndex = pages.length - 1
  const pageLabel = t('pager.position', { number: pageIndex + 1, total: pages.length })

  // Another member's deletion can remove the page that is open.
  if (pageIndex > lastIndex) setPageIndex(lastIndex)
  useEffect(() => {
    if (position.get() > lastIndex) position.set(lastIndex)
  }, [position, lastIndex])

  function turnPages(step: number): void {
    const index = clamp(pageIndex + step, 0, lastIndex)
    if (index !== pageIndex) playHaptic('selection')
    setPageIndex(index)
    position.set(withTiming(index, TURN_ANIMATION))
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX }) => {
      position.set(clamp(pageIndex + clamp(-translationX / width, -1, 1), 0, lastIndex))
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * MOMENTUM_SECONDS) / width
      scheduleOnRN(turnPages, Math.abs(distance) > TURN_THRESHOLD ? Math.sign(distance) : 0)
    })

  // Later siblings are drawn on top, so the earliest page comes last.
  const mountedIndexes = [pageIndex + 1, pageIndex, pageIndex - 1].filter((index) => pages[index])

  return (
    <View style={styles.turner}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View testID="book" style={styles.book}>
          <View style={[styles.backCover, { backgroundColor: theme.spine }]} />
          <View
            style={[styles.edges, { backgroundColor: theme.paper.color, borderColor: theme.line }]}
          />
          {mountedIndexes.map((index) => (
            <TurningLeaf
              key={index}
              index={index}
              position={position}
              isCurrent={index === pageIndex}
            >
              {pages[index]}
            </TurningLeaf>
          ))}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          size={28}
          label={t('pager.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => turnPages(-1)}
        />
        <View style={styles.position}>
          <AppText variant="caption" align="center" aria-live="polite">
            {pageIndex === 0 ? t('pager.hint') : pageLabel}
          </AppText>
          <ProgressBar fraction={pageIndex / lastIndex} label={pageLabel} color={colors.primary} />
        </View>
        <IconButton
          icon={ChevronRight}
          size={28}
          label={t('pager.next')}
          isDisabled={pageIndex === lastIndex}
          onPress={() => turnPages(1)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  turner: { flex: 1, gap: spacing.lg },
  book: { flex: 1, marginRight: 6 },
  backCover: {
    position: 'absolute',
    top: 4,
    right: -8,
    bottom: -8,
    left: 0,
    ...bookShape,
    ...shadows.floating
  },
  edges: {
    position: 'absolute',
    top: 2,
    right: -4,
    bottom: -4,
    left: 10,
    borderWidth: 1,
    ...bookShape
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  position: { flex: 1, gap: spacing.xs }
})
