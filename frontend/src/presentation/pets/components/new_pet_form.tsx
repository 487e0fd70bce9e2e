import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useActivePets } from '@/sync/hooks/use_household'

import { FormPage } from '../../components/form/form_page'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { createPetFormValues, PET_SCHEMA, type PetFormValues } from '../pet_form_values'
import { useSavePet } from '../use_save_pet'
import { PetFields } from './pet_fields'

export function NewPetForm(): ReactElement {
  const { t } = useTranslation('pets')
  const navigation = useAppNavigation()
  const savePet = useSavePet(undefined)
  const activePetCount = useActivePets().length
  const { checkLimit } = useUpgradePrompt()
  const petIdRef = useRef('')

  async function createPet(values: PetFormValues): Promise<void | false> {
    // Another owner can reach the limit while this form is open.
    if (!(await checkLimit('active_pets', activePetCount + 1))) return false
    petIdRef.current = await savePet(values)
  }

  return (
    <FormPage
      title={t('form.newTitle')}
      submitLabel={t('form.save')}
      initialValues={createPetFormValues(undefined)}
      validationSchema={PET_SCHEMA}
      onSubmit={createPet}
      onSaved={() => navigation.replace('PetRecord', { petId: petIdRef.current })}
    >
      <PetFields />
    </FormPage>
  )
}
