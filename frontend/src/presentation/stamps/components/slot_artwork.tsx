import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { getStampDate, type StampSlot } from '@/domain/stamp_album'
import { bookThemes, type BookTheme } from '@/theme/book_themes'

import { STAMP_FRAMES, STAMP_VIEW_BOX } from '../artwork/frames'
import { StampArtwork } from './stamp_artwork'
import { StampMotif } from './stamp_motif'

interface SlotArtworkProps {
  slot: StampSlot
  size: number
  theme?: BookTheme
}

/** The slot's stamp, or its dashed outline while it is locked. */
export function SlotArtwork({
  slot,
  size,
  theme = bookThemes.classic
}: SlotArtworkProps): ReactNode {
  const { definition, stamp } = slot
  if (stamp) return <StampArtwork definition={definition} size={size} date={getStampDate(stamp)} />

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={STAMP_VIEW_BOX}>
        <Path
          d={STAMP_FRAMES[definition.frame].panel}
          transform="scale(1.2)"
          fill={theme.paper.color}
          stroke={theme.line}
          strokeWidth={1.6}
          strokeDasharray="4 4"
          strokeLinecap="round"
        />
      </Svg>
      <StampMotif name={definition.motif} size={size * 0.4} color={theme.line} />
    </View>
  )
}
