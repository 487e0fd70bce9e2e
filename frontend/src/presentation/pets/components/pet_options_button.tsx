import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { colors } from '@/theme/tokens'

import { ActionSheet, type SheetAction } from '../../components/action_sheet'
import { IconButton } from '../../components/icon_button'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { usePetLifecycle } from '../use_pet_lifecycle'

interface PetOptionsButtonProps {
  pet: Pet
}

export function PetOptionsButton({ pet }: PetOptionsButtonProps): ReactElement {
  const { t } = useTranslation('pets')
  const navigation = useAppNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { archivePet, reactivatePet, deletePet } = usePetLifecycle(pet)
  const toggleActive = useAction(pet.active ? archivePet : reactivatePet)
  const remove = useAction(deletePet)

  const editAction: SheetAction = {
    label: t('form.editTitle'),
    icon: Pencil,
    onPress: () => navigation.navigate('PetForm', { petId: pet.id })
  }
  const toggleName = pet.active ? 'archive' : 'reactivate'
  const lifecycleActions: SheetAction[] = [
    {
      label: t(`${toggleName}.action`),
      description: t(`${toggleName}.description`),
      icon: pet.active ? Archive : ArchiveRestore,
      onPress: toggleActive.run
    },
    {
      label: t('delete.action'),
      description: t('delete.description'),
      icon: Trash2,
      isDestructive: true,
      onPress: remove.run
    }
  ]

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('card.options', { name: pet.name })}
        color={colors.textSecondary}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={pet.name}
        actions={pet.active ? [editAction, ...lifecycleActions] : lifecycleActions}
      />
    </>
  )
}
