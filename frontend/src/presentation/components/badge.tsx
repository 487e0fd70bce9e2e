import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing, tones, type ToneName } from '@/theme/tokens'

import { AppText } from './app_text'

interface BadgeProps {
  label: string
  tone?: ToneName
  icon?: LucideIcon
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { color, tint } = tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon color={color} size={13} />}
      <AppText variant="small" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6
  },
  label: { flexShrink: 1 }
})
