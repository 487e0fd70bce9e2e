import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './empty_state'

interface ErrorStateProps {
  message: string
  onRetry: () => void
  isOffline?: boolean
}

export function ErrorState({ message, onRetry, isOffline = false }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  )
}
