import { useFormikContext } from 'formik'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CheckboxField } from '../../components/form/checkbox_field'
import { ChoiceField } from '../../components/form/choice_field'
import { DateField } from '../../components/form/date_field'
import { FieldRow } from '../../components/form/field_row'
import { FormCard } from '../../components/form/form_card'
import { SwitchField } from '../../components/form/switch_field'
import { TagListField } from '../../components/form/tag_list_field'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import { useToday } from '../../components/use_now'
import type { PetFormValues } from '../pet_form_values'
import { PhotoField } from './photo_field'
import { SpeciesField } from './species_field'

const SEXES = ['male', 'female', 'unknown'] as const

export function PetFields(): ReactElement {
  const { t } = useTranslation('pets')
  const { values } = useFormikContext<PetFormValues>()
  const today = useToday()

  return (
    <>
      <PhotoField />
      <FormCard>
        <TextField
          name="name"
          label={t('form.name')}
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SpeciesField />
        <ChoiceField
          name="sex"
          label={t('form.sex')}
          options={SEXES.map((value) => ({ value, label: t(`sex.${value}`) }))}
        />
        <DateField
          name="birth_date"
          label={t('form.birthDate')}
          hint={values.birth_date ? undefined : t('form.birthDateHint')}
          maximum={today}
          isClearable
        />
        {values.birth_date !== null && (
          <CheckboxField name="is_birth_date_estimated" label={t('form.estimated')} />
        )}
        <SwitchField
          name="rescued"
          label={t('form.rescued')}
          hint={t('form.rescuedHint')}
          icon={HeartHandshake}
          tone="vaccine"
        />
      </FormCard>
      <FormCard title={t('form.health')}>
        <TagListField
          name="allergies"
          label={t('form.allergies')}
          placeholder={t('form.allergiesPlaceholder')}
        />
        <TagListField
          name="conditions"
          label={t('form.conditions')}
          placeholder={t('form.conditionsPlaceholder')}
        />
        <Note text={t('form.healthNote')} />
      </FormCard>
      <FormCard title={t('form.identification')}>
        <FieldRow>
          <TextField name="breed" label={t('form.breed')} />
          <TextField name="color" label={t('form.color')} />
        </FieldRow>
        <TextField
          name="microchip_number"
          label={t('form.microchip')}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <CheckboxField name="is_neutered" label={t('form.neutered')} />
        <Note text={t('form.identificationNote')} />
      </FormCard>
    </>
  )
}
