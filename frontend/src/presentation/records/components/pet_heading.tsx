import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { PetPhoto } from './pet_photo'

interface PetHeadingProps {
  pet: Pet
}

/** Says whose record a form changes, with the allergies that matter when choosing a product. */
export function PetHeading({ pet }: PetHeadingProps): ReactNode {
  const { t } = useTranslation('records')
  return (
    <View style={styles.row}>
      <PetPhoto pet={pet} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{pet.name}</AppText>
        {pet.allergies.length > 0 && (
          <AppText variant="captionMedium" color={colors.danger}>
            {t('pet.allergies', { count: pet.allergies.length })} {pet.allergies.join(', ')}
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})
