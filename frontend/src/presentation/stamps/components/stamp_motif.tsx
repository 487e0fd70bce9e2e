import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface StampMotifProps {
  name: string
  size: number
  color: string
  bottomInset?: number
}

/** A glyph centred over its parent. A test checks the catalog's names against the font. */
export function StampMotif({ name, size, color, bottomInset = 0 }: StampMotifProps): ReactNode {
  const glyphName = name as keyof typeof MaterialCommunityIcons.glyphMap
  return (
    <View style={[styles.layer, { bottom: bottomInset }]}>
      <MaterialCommunityIcons name={glyphName} size={size} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
