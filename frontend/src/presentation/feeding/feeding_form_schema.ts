import { object, string, type AnyObjectSchema } from 'yup'

import type { FeedingSlot } from '@/domain/records'
import { normalizeText } from '@/domain/search_text'
import { i18n } from '@/i18n/i18n'

import { createNameRule, createOptionalNameRule } from '../components/form/form_rules'

/** Two foods can share a time, but the same food cannot be listed twice at one time. */
export function createFeedingSchema(otherSlots: FeedingSlot[]): AnyObjectSchema {
  return object({
    time: string()
      .required(() => i18n.t('feeding:errors.timeRequired'))
      .test(
        'is-not-repeated',
        () => i18n.t('feeding:errors.repeated'),
        (time, { parent }) =>
          !otherSlots.some(
            (slot) =>
              slot.time === time && normalizeText(slot.food) === normalizeText(parent.food ?? '')
          )
      ),
    food: createNameRule(),
    amount: createOptionalNameRule()
  })
}
