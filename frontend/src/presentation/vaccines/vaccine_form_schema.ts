import { array, mixed, object, string, type AnyObjectSchema } from 'yup'

import { i18n } from '@/i18n/i18n'

import {
  createLaterDateRule,
  createNameRule,
  createOptionalNameRule,
  createPastDateRule
} from '../components/form/form_rules'
import {
  getDoseKind,
  OTHER_GROUP,
  type VaccineFormContext,
  type VaccineFormValues
} from './vaccine_form_model'

export function createVaccineSchema(context: VaccineFormContext): AnyObjectSchema {
  return object({
    groups: array(string()).min(1, () => i18n.t('vaccines:errors.groupRequired')),
    name: string().when('groups', ([groups]) =>
      (groups as string[]).includes(OTHER_GROUP) ? createNameRule() : string()
    ),
    given_on: createPastDateRule(),
    dose_kind: mixed()
      .nullable()
      .test(
        'is_known',
        () => i18n.t('vaccines:errors.doseKindRequired'),
        (_, { parent }) =>
          getDoseKind(context, { name: '', ...parent } as VaccineFormValues) !== null
      ),
    product: createOptionalNameRule(),
    batch: createOptionalNameRule(),
    vet_next: createLaterDateRule('given_on')
  })
}
