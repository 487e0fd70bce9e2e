import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Appearance } from '@/domain/book_access'
import type { Pet } from '@/domain/records'
import { bookThemes } from '@/theme/book_themes'
import { shadows, spacing } from '@/theme/tokens'

import { SlotArtwork } from '../../stamps/components/slot_artwork'
import { useStampAlbum } from '../../stamps/use_stamp_album'
import { BookCover } from './book_cover'
import { bookShape, ThemedSurface } from './themed_surface'

const SAMPLE_SLOT_COUNT = 6
const ASPECT_RATIO = 0.76

interface AppearancePreviewProps {
  pet: Pet
  appearance: Appearance
}

/** The cover beside a page with the pet's first slots, in miniature. */
export function AppearancePreview({ pet, appearance }: AppearancePreviewProps): ReactNode {
  const screenSize = useWindowDimensions()
  const { slots } = useStampAlbum(pet).album
  const width = Math.min(screenSize.width * 0.42, screenSize.height * 0.2)
  const leafStyle = [styles.leaf, { width, height: width / ASPECT_RATIO }]

  return (
    <View aria-hidden style={styles.preview}>
      <View style={[leafStyle, styles.cover]}>
        <BookCover pet={pet} appearance={appearance} width={width} isMiniature />
      </View>
      <View style={[leafStyle, styles.page]}>
        <ThemedSurface theme={appearance.theme} surface="paper" scale={0.6} style={styles.slots}>
          {slots.slice(0, SAMPLE_SLOT_COUNT).map((slot) => (
            <SlotArtwork
              key={slot.definition.code}
              slot={slot}
              size={width * 0.37}
              theme={bookThemes[appearance.theme]}
            />
          ))}
        </ThemedSurface>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md, padding: spacing.md },
  leaf: { ...bookShape, ...shadows.floating },
  cover: { transform: [{ rotate: '-2deg' }] },
  page: { transform: [{ rotate: '2deg' }] },
  slots: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    alignContent: 'space-evenly'
  }
})
