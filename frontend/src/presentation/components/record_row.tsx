import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius, shadows, spacing, tones, type ToneName } from '@/theme/tokens'

import { AppText } from './app_text'
import { IconTile } from './icon_tile'
import { Touchable } from './touchable'
import { useHasLargeText, useScaledWidth } from './use_scaled_width'

/** Below this scaled width, `trailing` moves under the text. */
const MINIMUM_INLINE_WIDTH = 330

interface RecordRowProps {
  tone: ToneName
  icon?: LucideIcon
  /** Replaces the icon tile. */
  leading?: ReactNode
  title: string
  lines?: readonly string[]
  /** The emphasized last line. It is red in an overdue row. */
  status?: { text: string; tone?: ToneName }
  badge?: ReactNode
  /** A control outside the row's own touch area. It replaces the chevron. */
  trailing?: ReactNode
  /** On a narrow screen, keeps a one-word `trailing` beside the text by leaving out the icon. */
  hasShortTrailing?: boolean
  /** A small status mark. It replaces the chevron and stays beside the text at any width. */
  indicator?: ReactNode
  onPress?: () => void
  variant?: 'default' | 'overdue' | 'unrecorded' | 'muted'
  testID?: string
}

export function RecordRow({
  tone,
  icon,
  leading,
  title,
  lines = [],
  status,
  badge,
  trailing,
  hasShortTrailing = false,
  indicator,
  onPress,
  variant = 'default',
  testID
}: RecordRowProps): ReactElement {
  const isNarrow = useScaledWidth() < MINIMUM_INLINE_WIDTH
  const hasLargeText = useHasLargeText()
  const isStacked = hasShortTrailing ? hasLargeText : isNarrow
  const tileIcon = hasLargeText || (hasShortTrailing && isNarrow) ? undefined : icon
  const textColor = variant === 'overdue' ? colors.danger : colors.text

  const content = (
    <>
      {leading ??
        (tileIcon && <IconTile icon={tileIcon} tone={variant === 'muted' ? 'neutral' : tone} />)}
      <View style={styles.texts}>
        <AppText variant="bodyMedium" color={textColor}>
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="caption">
            {line}
          </AppText>
        ))}
        <View style={styles.statusLine}>
          {status && (
            <AppText
              variant="captionMedium"
              color={status.tone ? tones[status.tone].color : textColor}
              style={styles.status}
            >
              {status.text}
            </AppText>
          )}
          {badge}
        </View>
      </View>
      {indicator}
      {onPress &&
        !trailing &&
        !indicator &&
        (variant === 'unrecorded' ? (
          <Plus color={colors.primary} size={20} />
        ) : (
          <ChevronRight color={colors.textSecondary} size={20} />
        ))}
    </>
  )

  return (
    <View
      testID={testID}
      style={[
        styles.row,
        !isStacked && styles.inline,
        variant !== 'unrecorded' && [styles.striped, { borderLeftColor: tones[tone].color }],
        variant !== 'default' && styles[variant]
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.content, !isStacked && styles.fill]}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.content, !isStacked && styles.fill]}>{content}</View>
      )}
      {!!trailing && (
        <View style={isStacked ? styles.stackedTrailing : styles.inlineTrailing}>{trailing}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.row },
  inline: { flexDirection: 'row', alignItems: 'center' },
  striped: { borderLeftWidth: 3, backgroundColor: colors.card, ...shadows.card },
  overdue: { borderLeftColor: colors.danger, backgroundColor: colors.dangerTint },
  muted: { borderLeftColor: colors.dashedBorder },
  unrecorded: {
    paddingLeft: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.dashedBorder
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  fill: { flex: 1 },
  texts: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2
  },
  status: { flexShrink: 1 },
  inlineTrailing: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  stackedTrailing: { alignItems: 'flex-end', padding: spacing.md, paddingTop: 0 }
})
