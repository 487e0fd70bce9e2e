import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, shadows, spacing } from '@/theme/tokens'

import { useBottomInset } from './use_bottom_inset'

interface PageFooterProps {
  children: ReactNode
}

export function PageFooter({ children }: PageFooterProps): ReactElement {
  const paddingBottom = spacing.md + useBottomInset()
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    ...shadows.footer
  }
})
