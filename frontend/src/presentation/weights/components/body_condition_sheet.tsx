import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BODY_CONDITION_SCORES, type BodyConditionScore } from '@/domain/body_condition'
import type { Species } from '@/domain/records'
import { capitalizeText } from '@/i18n/formatters'
import { BAR_MAXIMUM_FONT_SCALE, radius } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { Sheet } from '../../components/sheet'
import { getScoreColors } from '../score_colors'
import { useScoreText } from '../use_score_text'

interface BodyConditionSheetProps {
  isOpen: boolean
  onClose(): void
  species: Species
  value: BodyConditionScore | undefined
  onChange(score: BodyConditionScore): void
}

/** Lists the nine scores with what each one looks and feels like. */
export function BodyConditionSheet({
  isOpen,
  onClose,
  species,
  value,
  onChange
}: BodyConditionSheetProps): ReactNode {
  const { t } = useTranslation('weights')
  const getScoreText = useScoreText(species)
  const isDogOrCat = species === 'dog' || species === 'cat'

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('condition.title')}>
      <Note text={t(isDogOrCat ? 'condition.instructions' : 'condition.otherSpecies')} />
      <View role="radiogroup">
        {BODY_CONDITION_SCORES.map((score) => {
          const { name, description } = getScoreText(score)
          const { color, backgroundColor } = getScoreColors(score, species, score === value)
          return (
            <MenuRow
              key={score}
              role="radio"
              isChecked={score === value}
              title={capitalizeText(name)}
              subtitle={description}
              leading={
                <View style={[styles.tile, { backgroundColor }]}>
                  <AppText
                    variant="section"
                    color={color}
                    maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
                  >
                    {score}
                  </AppText>
                </View>
              }
              trailing={null}
              onPress={() => {
                onClose()
                onChange(score)
              }}
            />
          )
        })}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row
  }
})
