import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType
} from 'expo-apple-authentication'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { AppleButtonProps } from '../identity_providers'

const BUTTON_HEIGHT = 52

export function NativeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ button: { alignSelf: 'stretch', height: BUTTON_HEIGHT } })
