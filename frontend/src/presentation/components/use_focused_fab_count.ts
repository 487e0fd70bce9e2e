import { create } from 'zustand'

/** The number of Fabs on the focused screen. The snackbar moves up so that it covers none. */
export const useFocusedFabCount = create(() => 0)

/** Counts one Fab, and returns the function that stops counting it. */
export function registerFocusedFab(): () => void {
  useFocusedFabCount.setState((count) => count + 1)
  return () => useFocusedFabCount.setState((count) => count - 1)
}
