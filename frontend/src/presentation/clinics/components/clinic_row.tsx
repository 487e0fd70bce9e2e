import Hospital from 'lucide-react-native/icons/hospital'
import Phone from 'lucide-react-native/icons/phone'
import Siren from 'lucide-react-native/icons/siren'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatPhoneNumber } from '@/domain/phone_number'
import type { Clinic } from '@/domain/records'
import { useHousehold } from '@/sync/hooks/use_household'

import { Button } from '../../components/button'
import { RecordRow } from '../../components/record_row'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { SyncBadge } from '../../sync/components/sync_badge'
import { useCallClinic } from '../use_call_clinic'

interface ClinicRowProps {
  clinic: Clinic
}

export function ClinicRow({ clinic }: ClinicRowProps): ReactElement {
  const { t } = useTranslation('clinics')
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const call = useAction(useCallClinic())

  return (
    <RecordRow
      tone={clinic.emergency ? 'danger' : 'visit'}
      icon={clinic.emergency ? Siren : Hospital}
      title={clinic.name}
      lines={[formatPhoneNumber(clinic.phone, household.country)]}
      status={clinic.emergency ? { text: t('form.emergency'), tone: 'danger' } : undefined}
      badge={<SyncBadge recordId={clinic.id} />}
      onPress={
        isOwner ? () => navigation.navigate('ClinicForm', { clinicId: clinic.id }) : undefined
      }
      trailing={
        <Button
          size="small"
          icon={Phone}
          variant={clinic.emergency ? 'danger' : 'outline'}
          label={t('call.action')}
          accessibilityLabel={t('call.clinic', { name: clinic.name })}
          onPress={() => call.run(clinic)}
        />
      }
    />
  )
}
