import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { tones, type ToneName } from '@/theme/tokens'

interface IconTileProps {
  icon: LucideIcon
  tone?: ToneName
  size?: number
}

export function IconTile({ icon: Icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const { color, tint } = tones[tone]
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint }
      ]}
    >
      <Icon color={color} size={size * 0.52} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' }
})
