import { useQuery } from '@tanstack/react-query'
import { useId, useState } from 'react'

import type { Schemas } from '@/domain/records'
import { useDevice } from '@/platform/device_context'
import { useAccount, useUser } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { useApi } from '@/sync/hooks/use_runtime'
import { downloadReport, type ReportFile, type ReportStep } from '@/sync/reports/download_report'

interface ReportFileState {
  step: ReportStep
  file: ReportFile | undefined
  error: Error | null
  retry(): void
}

/** Creates a new PDF each time the calling screen opens. Leaving the screen stops waiting for it. */
export function useReportFile(request: Schemas['ReportRequest']): ReportFileState {
  const api = useApi()
  const { files } = useDevice()
  const { engine } = useAccount()
  const userId = useUser().id
  const householdId = useHousehold().household.id
  const [step, setStep] = useState<ReportStep>('queued')
  const { data, error, refetch } = useQuery({
    queryKey: ['report', useId(), request],
    async queryFn({ signal }) {
      // The server renders the PDF, so it must have this phone's edits first.
      await engine.sender.sendReadyEdits()
      return downloadReport({ api, files, userId, householdId, request, signal, onStep: setStep })
    },
    staleTime: Infinity
  })
  return { step, file: data, error, retry: () => void refetch() }
}
