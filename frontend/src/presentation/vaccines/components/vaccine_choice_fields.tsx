import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listVaccineGroups, type DoseKind } from '@/domain/vaccine_schedule'

import { ChipGroup } from '../../components/chip_group'
import { Field } from '../../components/form/field'
import { TextField } from '../../components/form/text_field'
import { useFormField } from '../../components/form/use_form_field'
import {
  getDoseKind,
  OTHER_GROUP,
  type VaccineFormContext,
  type VaccineFormValues
} from '../vaccine_form_model'
import { VaccineGroupsField } from './vaccine_groups_field'

const DOSE_KINDS: DoseKind[] = ['series', 'booster']

interface VaccineChoiceFieldsProps {
  context: VaccineFormContext
}

export function VaccineChoiceFields({ context }: VaccineChoiceFieldsProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const { values } = useFormikContext<VaccineFormValues>()
  const { error, anchorRef, setValue: setDoseKind } = useFormField<DoseKind | null>('dose_kind')
  const groups = listVaccineGroups(context.catalog, context.pet.species)
  const doseKind = getDoseKind(context, values)

  return (
    <>
      {groups.length > 0 && <VaccineGroupsField groups={groups} />}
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
