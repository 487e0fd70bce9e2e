import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BODY_CONDITION_SCORES, toBodyConditionScore } from '@/domain/body_condition'
import type { Species, Weight } from '@/domain/records'
import { useFormatters } from '@/i18n/use_formatters'
import { BAR_MAXIMUM_FONT_SCALE, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { getScoreColors } from '../score_colors'
import { useScoreText } from '../use_score_text'

interface BodyConditionCardProps {
  species: Species
  weight: Weight
}

/** Shows the score of `weight` on the scale, with its meaning. Renders nothing without a score. */
export function BodyConditionCard({ species, weight }: BodyConditionCardProps): ReactNode {
  const { t } = useTranslation('weights')
  const { formatDate } = useFormatters()
  const getScoreText = useScoreText(species)
  const selectedScore = toBodyConditionScore(weight.bcs)
  if (!selectedScore) return null
  const { summary, description } = getScoreText(selectedScore)

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="bodyBold" role="heading">
          {t('condition.title')}
        </AppText>
        <AppText
          variant="captionMedium"
          color={getScoreColors(selectedScore, species, true).backgroundColor}
        >
          {summary}
        </AppText>
      </View>
      <View aria-hidden style={styles.scale}>
        {BODY_CONDITION_SCORES.map((score) => {
          const isSelected = score === selectedScore
          const { color, backgroundColor } = getScoreColors(score, species, isSelected)
          return (
            <View key={score} style={[styles.cell, { backgroundColor }]}>
              <AppText
                variant={isSelected ? 'bodyBold' : 'body'}
                color={color}
                maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
              >
                {score}
              </AppText>
            </View>
          )
        })}
      </View>
      <AppText variant="caption">
        {description} {t('condition.scoredOn', { date: formatDate(weight.on) })}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md
  },
  scale: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input
  }
})
