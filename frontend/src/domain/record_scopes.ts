import type { FeatureName } from './plans'
import type { Schemas } from './records'

export type RecordScope = Schemas['VetLink']['scope']

export const RECORD_SCOPES: readonly RecordScope[] = ['card', 'summary', 'full']

/** The plan feature that a vet link of each scope needs. */
export const LINK_FEATURE_BY_SCOPE: Record<RecordScope, FeatureName | null> = {
  card: null,
  summary: 'vet_link_summary',
  full: 'vet_link_full'
}
