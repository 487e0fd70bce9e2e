import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, speciesTones } from '@/theme/tokens'

import { AppText } from './app_text'

const AVATAR_TONES = Object.values(speciesTones)

interface MemberAvatarProps {
  name: string
  size?: number
}

export function MemberAvatar({ name, size = 40 }: MemberAvatarProps): ReactElement {
  const characters = Array.from(name.trim())
  const nameHash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0)
  const { color, tint } = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? speciesTones.other

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <AppText
        variant="section"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.64 }}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill }
})
