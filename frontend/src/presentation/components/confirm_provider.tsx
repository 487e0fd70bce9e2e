import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { ConfirmDialog } from './confirm_dialog'
import { ModalBackground } from './modal_background'
import { ConfirmContext, type ConfirmOptions, type RequestConfirmation } from './use_confirm'

interface ConfirmRequest {
  options: ConfirmOptions
  resolve: (isConfirmed: boolean) => void
}

interface ConfirmProviderProps {
  children: ReactNode
}

/** Shows one dialog at a time. A newer request cancels the open one, so no caller waits forever. */
export function ConfirmProvider({ children }: ConfirmProviderProps): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null)

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss()
    return new Promise((resolve) =>
      setRequest((openRequest) => {
        openRequest?.resolve(false)
        return { options, resolve }
      })
    )
  }, [])

  return (
    <ConfirmContext value={requestConfirmation}>
      <ModalBackground isCovered={request !== null}>{children}</ModalBackground>
      {request && (
        <ConfirmDialog
          {...request.options}
          onAnswer={(isConfirmed) => {
            setRequest(null)
            request.resolve(isConfirmed)
          }}
        />
      )}
    </ConfirmContext>
  )
}
