import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Illustration, type IllustrationName } from './illustrations/illustration'

interface PageIntroProps {
  illustration?: IllustrationName
  title: string
  message: string
}

export function PageIntro({ illustration, title, message }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {illustration && <Illustration name={illustration} width={168} />}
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
  intro: { gap: spacing.xs, padding: spacing.xs }
})
