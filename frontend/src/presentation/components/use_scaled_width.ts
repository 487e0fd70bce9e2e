import { useWindowDimensions } from 'react-native'

/** Returns the window width divided by the system font scale: the width available to text. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}
