import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import type { SpeciesName } from '@/theme/tokens'

function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

type Glyph = { iconName: keyof typeof MaterialCommunityIcons.glyphMap } | { path: string }

/** Species that the icon font lacks have an even-odd path on the same 24-unit grid. */
const GLYPHS: Record<SpeciesName, Glyph> = {
  dog: { iconName: 'dog' },
  cat: { iconName: 'cat' },
  rabbit: { iconName: 'rabbit' },
  guinea_pig: {
    path: `M1.5 13C1.5 8.5 5 6 9.5 6c1.5 0 2.8.2 3.9.5C13.2 4.3 16.5 3.8 17 7c2.8 1 5.8 4.2 5.8 6.6 0 1.9-2.3 3-4.8 3.4l.9 2h-3.7l-.8-1.3H9L9.6 19H5.8C3 18 1.5 16 1.5 13Z${drawCircle(18.3, 11.3, 1)}M12.3 8.2c-1.3 2.3-1.3 5.3 0 7.8h-2c-1.3-2.6-1.3-5.6 0-8.1Z`
  },
  hamster: {
    path: `M8.8 5.7a9 9 0 0 1 6.4 0 3.2 3.2 0 1 1 4 3.8c.3.7.5 1.4.6 2.1C23.6 16 20 21 12 21S.4 16 4.2 11.6c.1-.7.3-1.4.6-2.1a3.2 3.2 0 1 1 4-3.8Z${drawCircle(8.6, 11.6, 1.15)}${drawCircle(15.4, 11.6, 1.15)}M10.5 13.7h3L12 15.5ZM10.9 16.4h2.2v2h-2.2Z${drawCircle(5.9, 6.3, 1.2)}${drawCircle(18.1, 6.3, 1.2)}`
  },
  bird: { iconName: 'bird' },
  turtle: { iconName: 'tortoise' },
  fish: { iconName: 'fish' },
  horse: { iconName: 'horse-variant' },
  ferret: {
    path: `M7.8 6a9 9 0 0 1 8.4 0c2.3-3.5 7.8-.3 4.5 4.3.8 5-5.2 10.7-8.7 10.7S2.5 15.3 3.3 10.3C0 5.7 5.5 2.5 7.8 6ZM5.2 11.6c1.5-2.3 4.3-2.1 6.8-.6 2.5-1.5 5.3-1.7 6.8.6-.8 3.7-4.3 2.9-6.8 1.5-2.5 1.4-6 2.2-6.8-1.5Z${drawCircle(8.4, 12, 1.05)}${drawCircle(15.6, 12, 1.05)}M10.4 16.3h3.2L12 18.4Z`
  },
  squirrel: {
    path: `M7 2.5c3.2 0 5 2.3 5 5 0 3.7-4.7 5.3-4.2 12C3.5 18 2.8 14.8 4.3 11c.4-1 0-1.7-.8-1.5C.3 9.5 1.3 2.5 7 2.5ZM9.2 18c0-3.5 2-6 5.2-7.7-.2-1.3 0-2.4.6-3.3l.1-3.5 2.5 2.4c2.2.3 4.4 2.3 4.9 4.1.2 1.3-1.6 2-3.7 2.2l.1 1.3h1.6c1.3 0 1.3 2 0 2h-2c-.2 1.5-.7 2.7-1.6 3.8H19c1.4 0 1.4 2.2 0 2.2h-6.5c-2 0-3.3-1.4-3.3-3.5Z${drawCircle(18.3, 8.8, 0.85)}`
  },
  reptile: { iconName: 'snake' },
  other: { iconName: 'paw' }
}

interface SpeciesGlyphProps {
  species: SpeciesName
  size: number
  color: string
}

export function SpeciesGlyph({ species, size, color }: SpeciesGlyphProps): ReactElement {
  const glyph = GLYPHS[species]
  if ('iconName' in glyph) {
    return <MaterialCommunityIcons name={glyph.iconName} size={size} color={color} />
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={glyph.path} fill={color} fillRule="evenodd" />
    </Svg>
  )
}
