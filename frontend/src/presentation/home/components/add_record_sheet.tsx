import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'

import { useActivePets, useHousehold } from '@/sync/hooks/use_household'
import { colors, spacing } from '@/theme/tokens'

import { IconTile } from '../../components/icon_tile'
import { Sheet } from '../../components/sheet'
import { useScaledWidth } from '../../components/use_scaled_width'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useAddPet } from '../../pets/use_add_pet'
import { PetPhoto } from '../../records/components/pet_photo'
import { LOGGED_TYPES, RECORD_KINDS, type LoggedType } from '../../records/record_kinds'
import { SheetChoice } from './sheet_choice'

const AVATAR_SIZE = 56
const PET_WIDTH = 84
/** Below this scaled width, the longest type name does not fit in a third of the sheet. */
const MINIMUM_THREE_COLUMN_WIDTH = 315
const MINIMUM_TWO_COLUMN_WIDTH = 210

interface AddRecordSheetProps {
  isOpen: boolean
  onClose(): void
}

function getTypeStyle(scaledWidth: number): ViewStyle {
  if (scaledWidth >= MINIMUM_THREE_COLUMN_WIDTH) return styles.third
  return scaledWidth >= MINIMUM_TWO_COLUMN_WIDTH ? styles.half : styles.whole
}

/** Asks for the pet and then for the record type. */
export function AddRecordSheet({ isOpen, onClose }: AddRecordSheetProps): ReactNode {
  const { t } = useTranslation(['home', 'records'])
  const navigation = useAppNavigation()
  const { isOwner } = useHousehold()
  const pets = useActivePets()
  const addPet = useAddPet()
  const [chosenPetId, setChosenPetId] = useState<string | null>(null)
  const { fontScale } = useWindowDimensions()
  const petStyle = { width: PET_WIDTH * Math.max(1, fontScale) }
  const typeStyle = getTypeStyle(useScaledWidth())
  const pet = pets.find(({ id }) => id === chosenPetId) ?? pets[0]
  if (!pet) return null

  function openRecordForm(recordType: LoggedType, petId: string): void {
    onClose()
    navigation.navigate('RecordForm', { recordType, petId })
  }

  function openPetForm(): void {
    onClose()
    void addPet()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('add.forPet', { name: pet.name })}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.fullWidth}
        contentContainerStyle={styles.pets}
      >
        {pets.map((option) => (
          <SheetChoice
            key={option.id}
            label={option.name}
            isSelected={option.id === pet.id}
            onPress={() => setChosenPetId(option.id)}
            style={petStyle}
          >
            <PetPhoto pet={option} size={AVATAR_SIZE} />
          </SheetChoice>
        ))}
        {isOwner && (
          <SheetChoice label={t('add.newPet')} onPress={openPetForm} style={petStyle}>
            <View style={styles.addCircle}>
              <Plus color={colors.primary} size={24} />
            </View>
          </SheetChoice>
        )}
      </ScrollView>
      <View style={[styles.fullWidth, styles.types]}>
        {LOGGED_TYPES.map((recordType) => (
          <SheetChoice
            key={recordType}
            label={t(`records:types.${recordType}.name`)}
            onPress={() => openRecordForm(recordType, pet.id)}
            style={typeStyle}
          >
            <IconTile {...RECORD_KINDS[recordType]} size={48} />
          </SheetChoice>
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  pets: { paddingHorizontal: spacing.lg },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: AVATAR_SIZE / 2
  },
  types: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  third: { width: '33.3%', borderWidth: 0 },
  half: { width: '50%', borderWidth: 0 },
  whole: {
    width: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 0
  }
})
