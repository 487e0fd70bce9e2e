import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Card } from './card'

interface ActionCardProps {
  icon: LucideIcon
  title: string
  subtitle?: string
  onPress: () => void
}

export function ActionCard({
  icon: Icon,
  title,
  subtitle,
  onPress
}: ActionCardProps): ReactElement {
  return (
    <Card variant="dashed" onPress={onPress} style={styles.card}>
      <Icon color={colors.primary} size={28} />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, minHeight: 60 },
  texts: { flex: 1 }
})
