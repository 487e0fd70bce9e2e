import { array, mixed, object, string, type AnyObjectSchema, type Schema } from 'yup'

import { i18n } from '@/i18n/i18n'

import {
  createLaterDateRule,
  createNameRule,
  createOptionalNameRule,
  createPastDateRule
} from '../components/form/form_rules'
import {
  getDoseKind,
  listSelectedVetDateFields,
  listVetDateFields,
  OTHER_GROUP,
  type VaccineFormContext,
  type VaccineFormValues,
  type VetDateField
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
    ...Object.fromEntries(
      listVetDateFields(context).map((field) => [field, createVetDateRule(context, field)])
    )
  })
}

/** The date of an unselected vaccine is neither shown nor saved, so it is always valid. */
function createVetDateRule(context: VaccineFormContext, field: VetDateField): Schema {
  return string()
    .nullable()
    .when(['groups', 'name'], ([groups, name = ''], rule) =>
      listSelectedVetDateFields(context, { groups, name }).includes(field)
        ? createLaterDateRule('given_on')
        : rule
    )
}
