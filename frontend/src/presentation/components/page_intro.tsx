import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Illustration, type IllustrationName } from './illustrations/illustration'

interface PageIntroProps {
  illustration?: IllustrationName
  /** Shown in place of an illustration, such as an avatar. */
  picture?: ReactNode
  title: string
  message: string
}

export function PageIntro({ illustration, picture, title, message }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {illustration && <Illustration name={illustration} width={168} />}
      {!!picture && <View style={styles.picture}>{picture}</View>}
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, padding: spacing.xs },
  picture: { alignItems: 'center', marginBottom: spacing.xs }
})
