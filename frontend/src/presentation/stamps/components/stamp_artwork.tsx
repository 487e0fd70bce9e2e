import { useId, type ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg'

import type { CalendarDate } from '@/domain/calendar_date'
import type { StampDefinition } from '@/domain/stamp_album'
import { useFormatters } from '@/i18n/use_formatters'
import { stampColors, stampPalettes } from '@/theme/stamp_palettes'
import { fonts } from '@/theme/tokens'

import { STAMP_FRAMES, STAMP_VIEW_BOX } from '../artwork/frames'
import { STAMP_PATTERNS } from '../artwork/patterns'
import { StampMotif } from './stamp_motif'

/** Below this size the date would be illegible. */
const MINIMUM_DATED_SIZE = 72

interface StampArtworkProps {
  definition: StampDefinition
  size: number
  date?: CalendarDate
}

export function StampArtwork({ definition, size, date }: StampArtworkProps): ReactNode {
  const { formatDate } = useFormatters()
  const clipId = useId()
  const { outline, panel, ribbons = '' } = STAMP_FRAMES[definition.frame]
  const palette = stampPalettes[definition.palette]
  const dateText =
    date && size >= MINIMUM_DATED_SIZE && `${formatDate(date, 'shortMonth')} ${date.slice(0, 4)}`
  const unit = size / 100

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={STAMP_VIEW_BOX}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={panel} />
          </ClipPath>
        </Defs>
        <G strokeLinejoin="round">
          <Path d={outline} transform="translate(0 3)" fill={stampColors.shadow} />
          <Path d={ribbons + outline} fill="none" stroke={stampColors.edge} strokeWidth={3} />
          {!!ribbons && <Path d={ribbons} fill={palette.label} />}
          <Path d={outline} fill={palette.frame} fillRule="evenodd" />
          <Path d={panel} fill={palette.panel} />
          <G clipPath={`url(#${clipId})`}>
            <Path
              d={STAMP_PATTERNS[definition.pattern]}
              fill={palette.pattern}
              fillRule="evenodd"
            />
          </G>
          <Path d={panel} fill="none" stroke={stampColors.edge} strokeWidth={1.6} />
          {!!dateText && <Rect x={-30} y={22} width={60} height={16} rx={8} fill={palette.label} />}
        </G>
      </Svg>
      <StampMotif
        name={definition.motif}
        size={(dateText ? 40 : 44) * unit}
        color={palette.motif}
        bottomInset={dateText ? 6 * unit : 0}
      />
      {!!dateText && (
        <Text
          allowFontScaling={false}
          style={[styles.date, { top: 72 * unit, fontSize: 10 * unit, lineHeight: 16 * unit }]}
        >
          {dateText}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  date: {
    position: 'absolute',
    left: 0,
    right: 0,
    color: stampColors.edge,
    fontFamily: fonts.bold,
    textAlign: 'center',
    textTransform: 'uppercase'
  }
})
