import { useCallback } from 'react'

import { useAccountPreference } from '@/sync/hooks/use_preference'
import type { Preference } from '@/sync/storage/preference_store'

export type GuideStep = 'openBook' | 'dressUp' | 'fillStamps'

const COMPLETED_STEPS: Preference<GuideStep[]> = { name: 'completed_guide_steps', defaultValue: [] }

interface GuideProgress {
  completedSteps: GuideStep[]
  completeStep(step: GuideStep): void
}

export function useGuideProgress(): GuideProgress {
  const [completedSteps, setCompletedSteps] = useAccountPreference(COMPLETED_STEPS)
  const completeStep = useCallback(
    (step: GuideStep) => {
      if (completedSteps.includes(step)) return
      // With full storage the step is kept in memory only, which is not worth an error message.
      setCompletedSteps([...completedSteps, step]).catch(() => {})
    },
    [completedSteps, setCompletedSteps]
  )
  return { completedSteps, completeStep }
}
