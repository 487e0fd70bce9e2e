import { DEWORMING_VIEWS } from '../dewormings/record_views'
import { DOCUMENT_VIEWS } from '../documents/record_views'
import { EXPENSE_VIEWS } from '../expenses/record_views'
import { FEEDING_VIEWS } from '../feeding/record_views'
import { TREATMENT_VIEWS } from '../treatments/record_views'
import { VACCINE_VIEWS } from '../vaccines/record_views'
import { VISIT_VIEWS } from '../visits/record_views'
import { WEIGHT_VIEWS } from '../weights/record_views'
import type { LoggedType } from './record_kinds'
import type { RecordViews } from './record_views'

export const VIEWS_BY_TYPE: { [Type in LoggedType]: RecordViews<Type> } = {
  vaccines: VACCINE_VIEWS,
  dewormings: DEWORMING_VIEWS,
  treatments: TREATMENT_VIEWS,
  weights: WEIGHT_VIEWS,
  visits: VISIT_VIEWS,
  feeding_slots: FEEDING_VIEWS,
  documents: DOCUMENT_VIEWS,
  expenses: EXPENSE_VIEWS
}
