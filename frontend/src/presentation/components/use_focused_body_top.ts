import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { create } from 'zustand'

/** Where the focused Page's header ends. An overlay that starts there covers no header control. */
export const useFocusedBodyTop = create(() => 0)

/** Returns the `onLayout` of a Page's body, whose top it publishes while the screen is focused. */
export function usePublishBodyTop(): (event: LayoutChangeEvent) => void {
  const [top, setTop] = useState(0)
  useFocusEffect(useCallback(() => useFocusedBodyTop.setState(top), [top]))
  return (event) => setTop(event.nativeEvent.layout.y)
}
