import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/theme/tokens'

import { AppText } from '../app_text'
import { Card } from '../card'

interface FormCardProps {
  title?: string
  children: ReactNode
}

export function FormCard({ title, children }: FormCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {!!title && (
        <AppText variant="button" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg }
})
