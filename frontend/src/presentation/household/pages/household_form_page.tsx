import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import type { Household } from '@/domain/records'
import { getCountryNames } from '@/i18n/country_names'
import type { Language } from '@/i18n/language'
import { useLanguage } from '@/i18n/use_formatters'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useApi } from '@/sync/hooks/use_runtime'
import { createId } from '@/sync/session/create_id'

import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createChoiceRule, createNameRule } from '../../components/form/form_rules'
import { SelectField } from '../../components/form/select_field'
import { TextField } from '../../components/form/text_field'
import { Note } from '../../components/note'
import type { Option } from '../../components/option'
import type { PageProps } from '../../navigation/screen_definition'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import { OnlineOnlyBanner } from '../components/online_only_banner'
import { useHouseholdAccess } from '../use_household_access'
import { useOpenHousehold } from '../use_open_household'
import { NoAccessPage } from './no_access_page'

type HouseholdFormValues = Pick<Household, 'name' | 'country'>

const DEFAULT_COUNTRY = 'CO'
const VALIDATION_SCHEMA = object({ name: createNameRule(), country: createChoiceRule() })

/** Lists the default country first and the others by name. */
function listCountryOptions(language: Language): Option<string>[] {
  const collator = new Intl.Collator(language)
  return Object.entries(getCountryNames(language))
    .map(([value, label]) => ({ value, label }))
    .sort(
      (first, second) =>
        Number(second.value === DEFAULT_COUNTRY) - Number(first.value === DEFAULT_COUNTRY) ||
        collator.compare(first.label, second.label)
    )
}

export function HouseholdFormPage({ route }: PageProps<'HouseholdForm'>): ReactNode {
  const { householdId } = route.params
  const { t } = useTranslation(['household', 'common'])
  const language = useLanguage()
  const api = useApi()
  const writer = useRecordWriter()
  const { loadHousehold, showHome } = useOpenHousehold()
  const access = useHouseholdAccess(householdId)
  const [original] = useState(access?.household)
  // A retry after a lost response repeats this id, so it creates no second household.
  const [newId] = useState(createId)
  const countryOptions = useMemo(() => listCountryOptions(language), [language])

  async function saveHousehold(values: HouseholdFormValues): Promise<void> {
    if (original) return writer.updateRecord('households', original, values)
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
    await api.request('post', '/households', {
      body: { ...values, id: newId, time_zone: timeZone }
    })
    await loadHousehold(newId)
  }

  if (householdId && !access?.isOwner) {
    return <NoAccessPage reason={access ? 'ownersOnly' : 'householdGone'} />
  }
  return (
    <FormPage<HouseholdFormValues>
      title={t(original ? 'form.editTitle' : 'form.createTitle')}
      submitLabel={t(original ? 'common:actions.save' : 'form.create')}
      initialValues={{ name: original?.name ?? '', country: original?.country ?? DEFAULT_COUNTRY }}
      validationSchema={VALIDATION_SCHEMA}
      onSubmit={saveHousehold}
      onSaved={original ? undefined : showHome}
    >
      {original ? <RejectedEditBanner recordId={original.id} /> : <OnlineOnlyBanner />}
      <FormCard>
        <TextField
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
          autoFocus={!original}
          isRequired
        />
        <SelectField
          name="country"
          label={t('form.country')}
          hint={t('form.countryHint')}
          options={countryOptions}
          isRequired
        />
      </FormCard>
      {!original && <Note text={t('form.nextSteps')} />}
    </FormPage>
  )
}
