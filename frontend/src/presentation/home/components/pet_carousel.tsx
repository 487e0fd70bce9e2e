import type { ReactNode } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, radius, spacing } from '@/theme/tokens'

import { PetCard } from './pet_card'

interface PetCarouselProps {
  pets: Pet[]
}

export function PetCarousel({ pets }: PetCarouselProps): ReactNode {
  const [onlyPet] = pets.length === 1 ? pets : []
  const { width } = useWindowDimensions()
  // Two cards fill the page's width. With more, part of the third shows that the row scrolls.
  const minWidth = pets.length === 2 ? (width - 2 * spacing.lg - spacing.md) / 2 : undefined
  return (
    <View style={styles.carousel}>
      <View style={styles.headerExtension} />
      {onlyPet ? (
        <View style={styles.content}>
          <PetCard pet={onlyPet} isWide />
        </View>
      ) : (
        <FlatList
          horizontal
          data={pets}
          keyExtractor={(pet) => pet.id}
          renderItem={({ item }) => <PetCard pet={item} minWidth={minWidth} />}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
  headerExtension: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 48,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }
})
