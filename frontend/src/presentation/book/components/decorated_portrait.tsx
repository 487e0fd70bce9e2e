import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import type { Appearance } from '@/domain/book_access'
import type { Pet } from '@/domain/records'

import { PetPhoto } from '../../records/components/pet_photo'
import { drawDecoration, PORTRAIT_BOX } from '../artwork/decorations'

interface DecoratedPortraitProps {
  pet: Pet
  decoration: Appearance['decoration']
  /** The side of the square that holds the photo and any decoration. */
  size: number
}

export function DecoratedPortrait({ pet, decoration, size }: DecoratedPortraitProps): ReactNode {
  const unit = size / PORTRAIT_BOX.size
  const diameter = PORTRAIT_BOX.diameter * unit
  const photoOffset = {
    left: -PORTRAIT_BOX.left * unit - diameter / 2,
    top: -PORTRAIT_BOX.top * unit - diameter / 2
  }

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.photo, photoOffset]}>
        <PetPhoto pet={pet} size={diameter} hasRing />
      </View>
      {!!decoration && (
        <View testID={`decoration-${decoration}`} style={StyleSheet.absoluteFill}>
          <SvgXml xml={drawDecoration(decoration)} width={size} height={size} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ photo: { position: 'absolute' } })
