import { useFormikContext } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { VaccineGroup } from '@/domain/vaccine_schedule'
import { useLanguage } from '@/i18n/use_formatters'

import { ChipGroup } from '../../components/chip_group'
import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'
import { OTHER_GROUP, selectGroups, type VaccineFormValues } from '../vaccine_form_model'

interface VaccineGroupsFieldProps {
  groups: VaccineGroup[]
}

export function VaccineGroupsField({ groups }: VaccineGroupsFieldProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const language = useLanguage()
  const { values, setValues } = useFormikContext<VaccineFormValues>()
  const { error, anchorRef } = useFormField<string[]>('groups')

  function toggleGroup(pressedGroup: string): void {
    const selectedGroups = values.groups.includes(pressedGroup)
      ? values.groups.filter((group) => group !== pressedGroup)
      : [...values.groups, pressedGroup]
    void setValues({ ...values, ...selectGroups(values, selectedGroups) })
  }

  return (
    <Field ref={anchorRef} label={t('fields.vaccine')} isRequired error={error}>
      <ChipGroup
        label={t('fields.vaccine')}
        options={[
          ...groups.map((group) => ({ value: group.code, label: group.name[language] })),
          { value: OTHER_GROUP, label: t('fields.other') }
        ]}
        selectedValues={values.groups}
        isMultiple
        onSelect={toggleGroup}
      />
    </Field>
  )
}
