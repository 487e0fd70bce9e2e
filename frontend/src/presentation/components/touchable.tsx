import type { ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role, and feedback while pressed or disabled. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, (pressed || pressableProps.disabled) && styles.dimmed]}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 }
})
