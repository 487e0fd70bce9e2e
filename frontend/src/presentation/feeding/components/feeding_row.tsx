import type { LucideIcon } from 'lucide-react-native'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import Sunrise from 'lucide-react-native/icons/sunrise'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { FeedingSlot } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'

import { Badge } from '../../components/badge'
import { IconTile } from '../../components/icon_tile'
import { PetRecordRow } from '../../records/components/pet_record_row'

interface FeedingRowProps {
  slot: FeedingSlot
  isNext: boolean
}

function getTimeOfDayIcon(time: string): LucideIcon {
  if (time < '04:00' || time >= '18:00') return Moon
  return time < '11:00' ? Sunrise : Sun
}

export function FeedingRow({ slot, isNext }: FeedingRowProps): ReactNode {
  const { t } = useTranslation('feeding')
  const { formatTime } = useFormatters()
  return (
    <PetRecordRow
      recordType="feeding_slots"
      record={slot}
      leading={<IconTile icon={getTimeOfDayIcon(slot.time)} tone="feeding" />}
      title={formatTime(slot.time)}
      lines={[slot.food, slot.amount]}
      badge={isNext && <Badge tone="feeding" label={t('next')} />}
    />
  )
}
