import { useWindowDimensions } from 'react-native'

const LARGE_TEXT_SCALED_WIDTH = 250

/** Returns the window width divided by the system font scale: the width available to text. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}

/** True when text is so large that decoration beside it would force words to break. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < LARGE_TEXT_SCALED_WIDTH
}
