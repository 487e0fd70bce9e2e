import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, type ToneName } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { IconTile } from '../../components/icon_tile'
import { useHasLargeText } from '../../components/use_scaled_width'

interface ChoiceCardProps {
  icon: LucideIcon
  tone?: ToneName
  title: string
  description: string
  onPress: () => void
}

export function ChoiceCard({
  icon,
  tone,
  title,
  description,
  onPress
}: ChoiceCardProps): ReactNode {
  const hasLargeText = useHasLargeText()
  return (
    <Card onPress={onPress} accessibilityLabel={title} style={styles.card}>
      {!hasLargeText && <IconTile icon={icon} tone={tone} size={52} />}
      <View style={styles.texts}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      <ChevronRight color={colors.textSecondary} size={20} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 }
})
