import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Species } from '@/domain/records'
import { colors, fonts, radius, spacing, speciesTones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'
import { PetAvatar } from '../../components/pet_avatar'
import { Touchable } from '../../components/touchable'
import { useScaledWidth } from '../../components/use_scaled_width'

const SPECIES = Object.keys(speciesTones) as Species[]
/** The scaled window width that one column needs for the longest species name. */
const WIDTH_PER_COLUMN = 75

export function SpeciesField(): ReactElement {
  const { t } = useTranslation(['pets', 'common'])
  const { value, setValue, error, anchorRef } = useFormField<Species | null>('species')
  const columnCount = Math.floor(useScaledWidth() / WIDTH_PER_COLUMN)

  return (
    <Field ref={anchorRef} label={t('form.species')} isRequired error={error}>
      <View role="radiogroup" aria-label={t('form.species')} style={styles.grid}>
        {SPECIES.map((species) => {
          const isSelected = species === value
          const label = t(`common:species.${species}`)
          return (
            <Touchable
              key={species}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => setValue(species)}
              style={[
                styles.option,
                { width: `${Math.floor(100 / columnCount)}%` },
                isSelected && styles.selectedOption
              ]}
            >
              <PetAvatar species={species} size={44} />
              <AppText
                variant="small"
                align="center"
                color={isSelected ? colors.text : colors.textSecondary}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.transparent
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selectedLabel: { fontFamily: fonts.medium }
})
