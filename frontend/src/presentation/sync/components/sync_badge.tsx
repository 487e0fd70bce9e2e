import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecordEdit } from '@/sync/hooks/use_outbox'

import { Badge } from '../../components/badge'

interface SyncBadgeProps {
  recordId: string
}

export function SyncBadge({ recordId }: SyncBadgeProps): ReactNode {
  const { t } = useTranslation('sync')
  const edit = useRecordEdit(recordId)
  if (!edit) return null
  if (edit.rejection) return <Badge tone="danger" icon={CircleAlert} label={t('badge.rejected')} />
  return <Badge tone="warning" icon={CloudUpload} label={t('badge.pending')} />
}
