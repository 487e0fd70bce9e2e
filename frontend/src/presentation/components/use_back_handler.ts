import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard } from 'react-native'

/** While a layer over the page is open, hides the keyboard and gives it Android's back button. */
export function useBackHandler(isOpen: boolean, onClose: () => void): void {
  // Subscribing once per opening keeps a dialog opened later first in the back button's order.
  const closeLayer = useEffectEvent(onClose)
  useEffect(() => {
    if (!isOpen) return
    Keyboard.dismiss()
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeLayer()
      return true
    })
    return () => subscription.remove()
  }, [isOpen])
}
