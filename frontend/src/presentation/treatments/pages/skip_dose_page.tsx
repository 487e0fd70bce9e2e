import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import type { Dose } from '@/domain/records'
import { i18n } from '@/i18n/i18n'
import { useApi } from '@/sync/hooks/use_runtime'

import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createNoteRule } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/screen_definition'
import { PetHeading } from '../../records/components/pet_heading'
import { DoseCard } from '../components/dose_card'
import { useDose } from '../use_dose'
import { useDoseRequest } from '../use_dose_request'
import { CancelledDosePage } from './cancelled_dose_page'

const COMMON_REASONS = ['vetAdvice', 'vomited', 'refused', 'ranOut'] as const

const SKIP_SCHEMA = object({
  reason: createNoteRule().required(() => i18n.t('treatments:errors.reasonRequired'))
})

export function SkipDosePage({ route }: PageProps<'SkipDose'>): ReactNode {
  const { t } = useTranslation('treatments')
  const { pet, entry, ...loadState } = useDose(route.params)
  const api = useApi()
  const requestDoseChange = useDoseRequest()
  if (!pet || !entry) return <CancelledDosePage pet={pet} state={loadState} />

  async function skipDose(dose: Dose, reason: string): Promise<void | false> {
    const row = await requestDoseChange(dose, (options) =>
      api.request('post', '/doses/{id}/skip', { ...options, body: { reason } })
    )
    if (!row) return false
  }

  return (
    <FormPage
      title={t('skip.title')}
      submitLabel={t('skip.save')}
      initialValues={{ reason: '' }}
      validationSchema={SKIP_SCHEMA}
      onSubmit={({ reason }) => skipDose(entry.dose, reason)}
    >
      <PetHeading pet={pet} />
      <DoseCard entry={entry} />
      <FormCard>
        <TextField
          name="reason"
          label={t('skip.reason')}
          isRequired
          hint={t('skip.hint')}
          suggestions={COMMON_REASONS.map((reason) => t(`skip.reasons.${reason}`))}
        />
      </FormCard>
    </FormPage>
  )
}
