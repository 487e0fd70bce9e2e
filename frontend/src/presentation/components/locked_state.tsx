import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'

import { EmptyState } from './empty_state'
import type { LabelledAction } from './option'

interface LockedStateProps {
  title: string
  message: string
  action?: LabelledAction
}

/** Takes the place of a feature that the household's plan does not include. */
export function LockedState({ title, message, action }: LockedStateProps): ReactElement {
  return (
    <EmptyState
      illustration="locked"
      title={title}
      message={message}
      action={action && { icon: Sparkles, ...action }}
    />
  )
}
