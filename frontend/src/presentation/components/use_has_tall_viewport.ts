import { useSyncExternalStore } from 'react'
import { Keyboard, useWindowDimensions } from 'react-native'

const MINIMUM_TALL_HEIGHT = 700

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange)
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** False on a short phone and with the keyboard open, where artwork would push controls away. */
export function useHasTallViewport(): boolean {
  const { height } = useWindowDimensions()
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible())
  return height >= MINIMUM_TALL_HEIGHT && !isKeyboardVisible
}
