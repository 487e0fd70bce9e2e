import { useEffect, useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/theme/tokens'

import type { ScanPage } from '../scan_page'
import { PageThumbnail } from './page_thumbnail'

const THUMBNAIL_WIDTH = 52
const THUMBNAIL_GAP = spacing.sm
const VISIBLE_EARLIER_PAGE_COUNT = 2

interface PageStripProps {
  pages: ScanPage[]
  selectedIndex: number
  onSelect: (index: number) => void
}

/** One scrolling line of pages that keeps the selected one in view. */
export function PageStrip({ pages, selectedIndex, onSelect }: PageStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const firstVisibleIndex = Math.max(0, selectedIndex - VISIBLE_EARLIER_PAGE_COUNT)
  const offset = firstVisibleIndex * (THUMBNAIL_WIDTH + THUMBNAIL_GAP)
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offset })
  }, [offset])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pages.map((page, index) => (
        <View key={index} style={styles.thumbnail}>
          <PageThumbnail
            uri={page.uri}
            pageNumber={index + 1}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: THUMBNAIL_GAP, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_WIDTH }
})
