import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE } from '@/theme/tokens'

import { Touchable } from './touchable'

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  color?: string
  size?: number
  isDisabled?: boolean
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = colors.primary,
  size = 22,
  isDisabled
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon color={color} size={size} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
