import { useTranslation } from 'react-i18next'

import { useHousehold } from '@/sync/hooks/use_household'

import { useConfirm } from '../components/use_confirm'
import { useAppNavigation } from '../navigation/use_app_navigation'
import { useMemberName } from '../records/use_member_name'
import { useCallClinic } from './use_call_clinic'
import { useClinics } from './use_clinics'

/** Returns a handler that calls the emergency clinic, or offers the next step when there is none. */
export function useEmergencyCall(): () => Promise<void> {
  const { t } = useTranslation(['clinics', 'common'])
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const { clinics, emergencyClinic } = useClinics()
  const callClinic = useCallClinic()
  const confirm = useConfirm()

  function findNextStep(): { label: string; screen: 'Clinics' | 'ClinicForm' } | undefined {
    if (clinics.length > 0) return { label: t('missing.seeClinics'), screen: 'Clinics' }
    return isOwner ? { label: t('add'), screen: 'ClinicForm' } : undefined
  }

  return async () => {
    if (emergencyClinic) return callClinic(emergencyClinic)

    const nextStep = findNextStep()
    const ownerMessage = t(clinics.length > 0 ? 'missing.choose' : 'missing.add')
    const isConfirmed = await confirm({
      illustration: 'clinics',
      title: t('missing.title'),
      message: isOwner ? ownerMessage : t('missing.member', { owner: ownerName }),
      confirmLabel: nextStep?.label ?? t('common:actions.ok'),
      cancelLabel: nextStep ? t('common:actions.notNow') : null
    })
    if (isConfirmed && nextStep) navigation.navigate(nextStep.screen)
  }
}
