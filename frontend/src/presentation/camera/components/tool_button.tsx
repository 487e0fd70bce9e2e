import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { BAR_MAXIMUM_FONT_SCALE, colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'

interface ToolButtonProps {
  icon: LucideIcon
  label: string
  isDisabled?: boolean
  onPress: () => void
}

/** A labelled icon in the toolbar of a MediaOverlay. */
export function ToolButton({ icon: Icon, label, isDisabled, onPress }: ToolButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon color={colors.onPrimary} size={24} />
      <AppText
        variant="small"
        align="center"
        color={colors.onPrimary}
        maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm }
})
