import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

interface HeroProps {
  picture: ReactNode
  title: string
  message: string
}

/** The centred picture, title and sentence that open a page. */
export function Hero({ picture, title, message }: HeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      {picture}
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  title: { marginTop: spacing.xs }
})
