import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, speciesTones, type SpeciesName } from '@/theme/tokens'

import { SpeciesGlyph } from './species_glyph'

interface PetAvatarProps {
  species: SpeciesName
  photoUri?: string | null
  size?: number
  /** A white outline, for an avatar on a coloured background. */
  hasRing?: boolean
}

/** The glyph stays under the photo, so it shows while the photo loads or when it cannot. */
export function PetAvatar({ species, photoUri, size = 56, hasRing }: PetAvatarProps): ReactElement {
  const { color, tint } = speciesTones[species]
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tint },
        hasRing && styles.ring
      ]}
    >
      <SpeciesGlyph species={species} size={Math.round(size * 0.6)} color={color} />
      {!!photoUri && (
        <Image
          testID="pet-photo"
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          // The default disk cache would keep a copy of the photo after sign-out.
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden'
  },
  ring: { borderWidth: 3, borderColor: colors.card }
})
