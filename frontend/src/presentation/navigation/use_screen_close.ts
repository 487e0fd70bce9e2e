import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

/**
 * Calls `onClose` once a navigation action has removed the screen. A screen also unmounts when the
 * system destroys the app's view or the navigator changes its set of screens; neither calls it.
 */
export function useScreenClose(onClose: () => void): void {
  const navigation = useNavigation()
  const { key, name } = useRoute()

  const handleUnmount = useEffectEvent(() => {
    const state = navigation.getState()
    const isRegistered = state?.routeNames.some((routeName) => routeName === name)
    const isInStack = state?.routes.some((route) => route.key === key)
    if (isRegistered && !isInStack) onClose()
  })
  useEffect(() => () => handleUnmount(), [])
}
