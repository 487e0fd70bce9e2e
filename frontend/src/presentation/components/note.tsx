import type { LucideIcon } from 'lucide-react-native'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors } from '@/theme/tokens'

import { AppText } from './app_text'

interface NoteProps {
  text: string
  icon?: LucideIcon
  color?: string
}

export function Note({
  text,
  icon: Icon = Info,
  color = colors.textSecondary
}: NoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon color={color} size={16} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flex: 1 }
})
