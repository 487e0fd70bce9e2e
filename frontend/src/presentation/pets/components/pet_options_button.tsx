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
  const archive = useAction(archivePet)
  const reactivate = useAction(reactivatePet)
  const remove = useAction(deletePet)

  const editAction: SheetAction = {
    label: t('form.editTitle'),
    icon: Pencil,
    onPress: () => navigation.navigate('PetForm', { petId: pet.id })
  }
  const reactivateAction: SheetAction = {
    label: t('reactivate.action'),
    description: t('reactivate.description'),
    icon: ArchiveRestore,
    onPress: reactivate.run
  }
  const archiveAction: SheetAction = {
    label: t('archive.action'),
    description: t('archive.description'),
    icon: Archive,
    onPress: archive.run
  }
  const deleteAction: SheetAction = {
    label: t('delete.action'),
    description: t('delete.description'),
    icon: Trash2,
    isDestructive: true,
    onPress: remove.run
  }
  const actions = [
    pet.active ? editAction : reactivateAction,
    ...(pet.active || pet.is_deactivated_by_plan ? [archiveAction] : []),
    deleteAction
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
        actions={actions}
      />
    </>
  )
}
