import { useEffect, useRef, useState } from 'react'

import { useDevice } from '@/platform/device_context'
import { AccountExport, type ExportProgress, type ExportResult } from '@/sync/export/account_export'
import { useAccount, useUser } from '@/sync/hooks/use_account'
import { useRuntime } from '@/sync/hooks/use_runtime'
import { createId } from '@/sync/session/create_id'

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress }
  | { status: 'finished'; result: ExportResult }
  | { status: 'failed'; error: unknown }

interface AccountExportControls {
  state: ExportState
  start(): void
  cancel(): void
}

/** Runs one export at a time. Leaving the screen cancels it and deletes its ZIP. */
export function useAccountExport(
  onFinished: (result: ExportResult) => void
): AccountExportControls {
  const { files, zipArchiver } = useDevice()
  const { api, config } = useRuntime()
  const { engine } = useAccount()
  const user = useUser()
  const [state, setState] = useState<ExportState>({ status: 'idle' })
  const exportRef = useRef<AccountExport | null>(null)

  useEffect(() => () => void exportRef.current?.discard(), [])

  async function runExport(): Promise<void> {
    const setStateIfCurrent = (newState: ExportState): void => {
      if (exportRef.current === accountExport) setState(newState)
    }
    const accountExport: AccountExport = new AccountExport({
      engine,
      api,
      files,
      zipArchiver,
      user,
      appVersion: config.appVersion,
      exportId: createId(),
      onProgress: (progress) => setStateIfCurrent({ status: 'running', progress })
    })
    void exportRef.current?.discard()
    exportRef.current = accountExport
    try {
      const result = await accountExport.build()
      if (!result) return
      setStateIfCurrent({ status: 'finished', result })
      onFinished(result)
    } catch (error) {
      setStateIfCurrent({ status: 'failed', error })
    }
  }

  return {
    state,
    start: () => void runExport(),
    cancel() {
      void exportRef.current?.discard()
      exportRef.current = null
      setState({ status: 'idle' })
    }
  }
}
