import type { Species } from './records'

export const BODY_CONDITION_SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const

export type BodyConditionScore = (typeof BODY_CONDITION_SCORES)[number]

export function toBodyConditionScore(bcs: number | null): BodyConditionScore | undefined {
  return BODY_CONDITION_SCORES.find((score) => score === bcs)
}

/** The middle of the scale is ideal. The scale for dogs also counts 4. */
export function isIdealScore(score: BodyConditionScore, species: Species): boolean {
  return score === 5 || (score === 4 && species === 'dog')
}
