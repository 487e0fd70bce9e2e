import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecordEdit } from '@/sync/hooks/use_outbox'

import { Banner } from '../../components/banner'

interface PendingTreatmentBannerProps {
  treatmentId: string
}

/** Warns that the other members do not have the user's change yet. */
export function PendingTreatmentBanner({ treatmentId }: PendingTreatmentBannerProps): ReactNode {
  const { t } = useTranslation('treatments')
  const edit = useRecordEdit(treatmentId)
  if (!edit) return null
  const message = t(edit.operation === 'create' ? 'pendingEdit.created' : 'pendingEdit.updated')
  return <Banner tone="warning" icon={CloudUpload} message={message} />
}
