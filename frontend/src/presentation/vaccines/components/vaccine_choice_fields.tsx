import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listVaccineGroups, type DoseKind } from '@/domain/vaccine_schedule'
import { useLanguage } from '@/i18n/use_formatters'

import { ChipGroup } from '../../components/chip_group'
import { ChoiceField } from '../../components/form/choice_field'
import { Field } from '../../components/form/field'
import { TextField } from '../../components/form/text_field'
import { useFormField } from '../../components/form/use_form_field'
import {
  getDoseKind,
  OTHER_GROUP,
  type VaccineFormContext,
  type VaccineFormValues
} from '../vaccine_form_model'

const DOSE_KINDS: DoseKind[] = ['series', 'booster']

interface VaccineChoiceFieldsProps {
  context: VaccineFormContext
}

export function VaccineChoiceFields({ context }: VaccineChoiceFieldsProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const language = useLanguage()
  const { values } = useFormikContext<VaccineFormValues>()
  const { error, anchorRef, setValue: setDoseKind } = useFormField<DoseKind | null>('dose_kind')
  const groups = listVaccineGroups(context.catalog, context.pet.species)
  const doseKind = getDoseKind(context, values)

  return (
    <>
      {groups.length > 0 && (
        <ChoiceField
          name="groups"
          label={t('fields.vaccine')}
          isRequired
          isMultiple
          options={[
            ...groups.map((group) => ({ value: group.code, label: group.name[language] })),
            { value: OTHER_GROUP, label: t('fields.other') }
          ]}
        />
      )}
      {values.groups.includes(OTHER_GROUP) && (
        <TextField
          name="name"
          label={t('fields.name')}
          isRequired
          suggestions={context.history.filter((row) => !row.schedule_code).map((row) => row.name)}
        />
      )}
      {doseKind !== undefined && (
        <Field
          ref={anchorRef}
          label={t('fields.doseKind')}
          isRequired
          hint={doseKind ? undefined : t('fields.doseKindHint')}
          error={error}
        >
          <ChipGroup
            label={t('fields.doseKind')}
            options={DOSE_KINDS.map((value) => ({ value, label: t(`doseKinds.${value}`) }))}
            selectedValues={doseKind ? [doseKind] : []}
            onSelect={setDoseKind}
          />
        </Field>
      )}
    </>
  )
}
