import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { create } from 'zustand'

/** The number of sheets and overlays that cover the page. */
export const useOpenLayerCount = create(() => 0)

/** While a layer over the page is open, counts it, hides the keyboard and takes Android's back. */
export function useModalLayer(isOpen: boolean, onClose: () => void): void {
  // Subscribing once per opening keeps a dialog opened later first in the back button's order.
  const closeLayer = useEffectEvent(onClose)
  useEffect(() => {
    if (!isOpen) return
    Keyboard.dismiss()
    useOpenLayerCount.setState((count) => count + 1)
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeLayer()
      return true
    })
    return () => {
      subscription.remove()
      useOpenLayerCount.setState((count) => count - 1)
    }
  }, [isOpen])
}
