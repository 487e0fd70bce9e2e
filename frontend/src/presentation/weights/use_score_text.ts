import { useTranslation } from 'react-i18next'

import { isIdealScore, type BodyConditionScore } from '@/domain/body_condition'
import type { Species } from '@/domain/records'

interface ScoreText {
  name: string
  /** "5 de 9 · ideal" */
  summary: string
  description: string
}

export function useScoreText(species: Species): (score: BodyConditionScore) => ScoreText {
  const { t } = useTranslation('weights')
  return (score) => {
    const name = t(`condition.names.score${isIdealScore(score, species) ? 5 : score}`)
    return {
      name,
      summary: t('condition.summary', { score, name }),
      description: t(`condition.descriptions.score${score}`)
    }
  }
}
