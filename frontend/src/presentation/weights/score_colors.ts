import { isIdealScore, type BodyConditionScore } from '@/domain/body_condition'
import type { Species } from '@/domain/records'
import { colors, tones } from '@/theme/tokens'

interface ScoreColors {
  color: string
  backgroundColor: string
}

export function getScoreColors(
  score: BodyConditionScore,
  species: Species,
  isSelected: boolean
): ScoreColors {
  const isIdeal = isIdealScore(score, species)
  if (isSelected) {
    return { color: colors.onPrimary, backgroundColor: isIdeal ? colors.success : colors.warning }
  }
  const { color, tint } = isIdeal ? tones.success : tones.neutral
  return { color, backgroundColor: tint }
}
