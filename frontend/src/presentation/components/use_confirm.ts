import { createContext, useContext } from 'react'

import type { IllustrationName } from './illustrations/illustration'

export interface ConfirmOptions {
  title: string
  message?: string
  confirmLabel: string
  /** Defaults to "Cancel"; null hides the button. */
  cancelLabel?: string | null
  isDestructive?: boolean
  illustration?: IllustrationName
}

/** Resolves to true when the user confirms, and to false when the dialog closes any other way. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>

export const ConfirmContext = createContext<RequestConfirmation | null>(null)

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext)
  if (!requestConfirmation) throw new Error('useConfirm requires a UiProvider')
  return requestConfirmation
}
