import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold } from '@/sync/hooks/use_household'

import { useClinics } from '../../clinics/use_clinics'
import { Button } from '../../components/button'
import { Field } from '../../components/form/field'
import { SelectField } from '../../components/form/select_field'
import { useAppNavigation } from '../../navigation/use_app_navigation'

/** Chooses among the household's clinics. With none, it offers to add one or says who can. */
export function ClinicField(): ReactNode {
  const { t } = useTranslation('visits')
  const navigation = useAppNavigation()
  const { isOwner } = useHousehold()
  const { clinics } = useClinics()

  if (clinics.length > 0) {
    const options = clinics.map(({ id, name }) => ({ value: id, label: name }))
    return <SelectField name="clinic_id" label={t('fields.clinic')} options={options} isClearable />
  }
  return (
    <Field label={t('fields.clinic')} hint={isOwner ? undefined : t('fields.noClinics')}>
      {isOwner && (
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={t('fields.addClinic')}
          onPress={() => navigation.navigate('ClinicForm')}
        />
      )}
    </Field>
  )
}
