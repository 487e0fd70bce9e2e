import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { colors } from '@/theme/tokens'

import { MenuRow } from '../../components/menu_row'
import { PetPhoto } from '../../records/components/pet_photo'

interface PetChoiceRowProps {
  pet: Pet
  isTreated: boolean
  isSelected: boolean
  onToggle(): void
}

export function PetChoiceRow({
  pet,
  isTreated,
  isSelected,
  onToggle
}: PetChoiceRowProps): ReactNode {
  const { t } = useTranslation('plans')
  const CheckIcon = isSelected ? CircleCheck : Circle
  const details = [
    t(isSelected ? 'selection.active' : 'selection.readOnly'),
    isTreated && t('selection.treated')
  ]

  return (
    <MenuRow
      role="checkbox"
      isChecked={isSelected}
      leading={<PetPhoto pet={pet} size={44} />}
      title={pet.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<CheckIcon color={isSelected ? colors.primary : colors.inputBorder} size={26} />}
      onPress={onToggle}
    />
  )
}
