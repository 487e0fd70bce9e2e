import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/button'
import { useScaledWidth } from '../../components/use_scaled_width'
import { useAction } from '../../errors/use_action'
import { useEmergencyCall } from '../use_emergency_call'

/** Below this scaled width, the full label wraps. */
const MINIMUM_FULL_LABEL_WIDTH = 340

interface EmergencyButtonProps {
  variant: 'header' | 'record'
}

export function EmergencyButton({ variant }: EmergencyButtonProps): ReactElement {
  const { t } = useTranslation('clinics')
  const call = useAction(useEmergencyCall())
  const isInHeader = variant === 'header'
  const isNarrow = useScaledWidth() < MINIMUM_FULL_LABEL_WIDTH
  const recordLabel = t(isNarrow ? 'call.emergencyCompact' : 'call.emergency')

  return (
    <Button
      icon={Phone}
      size="small"
      variant={isInHeader ? 'emergency' : 'dangerOutline'}
      label={isInHeader ? t('call.emergencyShort') : recordLabel}
      onPress={call.run}
    />
  )
}
