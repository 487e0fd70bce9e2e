import { createContext, useContext } from 'react'

import type { LabelledAction } from './option'

export interface SnackbarOptions {
  message: string
  action?: LabelledAction
}

export type ShowSnackbar = (options: SnackbarOptions) => void

export const SnackbarContext = createContext<ShowSnackbar | null>(null)

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext)
  if (!showSnackbar) throw new Error('useSnackbar requires a UiProvider')
  return showSnackbar
}
