import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './empty_state'

interface ErrorStateProps {
  /** Replaces the general title, except while offline. */
  title?: string
  message: string
  onRetry: () => void
  isOffline?: boolean
}

export function ErrorState({
  title,
  message,
  onRetry,
  isOffline = false
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? t('states.offlineTitle') : (title ?? t('states.errorTitle'))}
      message={message}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  )
}
