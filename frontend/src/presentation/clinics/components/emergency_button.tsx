import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/button'
import { useAction } from '../../errors/use_action'
import { useEmergencyCall } from '../use_emergency_call'

interface EmergencyButtonProps {
  variant: 'header' | 'record'
}

export function EmergencyButton({ variant }: EmergencyButtonProps): ReactElement {
  const { t } = useTranslation('clinics')
  const call = useAction(useEmergencyCall())
  const isInHeader = variant === 'header'

  return (
    <Button
      icon={Phone}
      size="small"
      variant={isInHeader ? 'emergency' : 'dangerOutline'}
      label={t(isInHeader ? 'call.emergencyShort' : 'call.emergency')}
      onPress={call.run}
    />
  )
}
