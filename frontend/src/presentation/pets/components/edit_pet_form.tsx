import Archive from 'lucide-react-native/icons/archive'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'

import { Button } from '../../components/button'
import { FormPage } from '../../components/form/form_page'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import { createPetFormValues, PET_SCHEMA } from '../pet_form_values'
import { usePetLifecycle } from '../use_pet_lifecycle'
import { useSavePet } from '../use_save_pet'
import { PetFields } from './pet_fields'

interface EditPetFormProps {
  pet: Pet
}

export function EditPetForm({ pet }: EditPetFormProps): ReactElement {
  const { t } = useTranslation('pets')
  const navigation = useAppNavigation()
  const savePet = useSavePet(pet)
  const { archivePet, deletePet } = usePetLifecycle(pet)
  const archive = useAction(async () => {
    if (await archivePet()) navigation.goBack()
  })

  return (
    <FormPage
      title={t('form.editTitle')}
      submitLabel={t('form.save')}
      initialValues={createPetFormValues(pet)}
      validationSchema={PET_SCHEMA}
      onSubmit={savePet}
      deleteAction={{
        label: t('delete.action'),
        onDelete: deletePet,
        onDeleted: () => navigation.popTo('Tabs')
      }}
    >
      {({ dirty }) => (
        <>
          <RejectedEditBanner recordId={pet.id} hasAction={false} />
          <PetFields />
          {/* An archived pet accepts no edits, so unsaved ones would be lost. */}
          <Button
            variant="outline"
            icon={Archive}
            label={t(dirty ? 'archive.saveFirst' : 'archive.action')}
            isDisabled={dirty}
            onPress={archive.run}
          />
        </>
      )}
    </FormPage>
  )
}
