import Hospital from 'lucide-react-native/icons/hospital'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MenuRow } from '../../components/menu_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useClinics } from '../use_clinics'

/** The link to the clinics list, with the current emergency clinic. */
export function ClinicsMenuRow(): ReactElement {
  const { t } = useTranslation('clinics')
  const navigation = useAppNavigation()
  const { emergencyClinic } = useClinics()

  return (
    <MenuRow
      icon={Hospital}
      tone="visit"
      title={t('summary.title')}
      subtitle={
        emergencyClinic
          ? t('summary.emergency', { name: emergencyClinic.name })
          : t('summary.missing')
      }
      onPress={() => navigation.navigate('Clinics')}
    />
  )
}
