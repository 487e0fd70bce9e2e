import Siren from 'lucide-react-native/icons/siren'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { formatPhoneNumber, parsePhoneNumber } from '@/domain/phone_number'
import type { Clinic, RecordFields } from '@/domain/records'
import { useRecordWriter } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createNameRule } from '../../components/form/form_rules'
import { SwitchField } from '../../components/form/switch_field'
import { TextField } from '../../components/form/text_field'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { useDeleteRecord } from '../../records/use_delete_record'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import { useClinics } from '../use_clinics'

interface ClinicFormProps {
  clinic: Clinic | undefined
}

export function ClinicForm({ clinic }: ClinicFormProps): ReactElement {
  const { t } = useTranslation('clinics')
  const { id: householdId, country } = useHousehold().household
  const writer = useRecordWriter()
  const deleteRecord = useDeleteRecord()
  const { checkLimit } = useUpgradePrompt()
  const { clinics, emergencyClinic } = useClinics()
  const [initialValues] = useState<RecordFields<'clinics'>>({
    name: clinic?.name ?? '',
    phone: clinic ? formatPhoneNumber(clinic.phone, country) : '',
    emergency: clinic?.emergency ?? !emergencyClinic
  })

  const validationSchema = object({
    name: createNameRule(),
    phone: createNameRule()
      .transform((text: string) => parsePhoneNumber(text, country) ?? text)
      .test('phone', t('form.invalidPhone'), (text) => !text || !!parsePhoneNumber(text, country))
  })

  async function saveClinic(fields: RecordFields<'clinics'>): Promise<void | false> {
    if (clinic) return writer.updateRecord('clinics', clinic, fields)
    if (!(await checkLimit('clinics', clinics.length + 1))) return false
    await writer.createRecord('clinics', householdId, fields)
  }

  const emergencyHint =
    emergencyClinic && emergencyClinic.id !== clinic?.id
      ? t('form.replaces', { name: emergencyClinic.name })
      : t('form.emergencyHint')

  return (
    <FormPage
      title={t(clinic ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.save')}
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={saveClinic}
      deleteAction={
        clinic && {
          label: t('form.delete'),
          onDelete: () => deleteRecord('clinics', clinic, t('form.deleted', { name: clinic.name }))
        }
      }
    >
      <RejectedEditBanner recordId={clinic?.id} hasAction={false} />
      <FormCard>
        <TextField name="name" label={t('form.name')} isRequired autoCapitalize="words" />
        <TextField
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
          isRequired
          keyboardType="phone-pad"
        />
        <SwitchField
          name="emergency"
          label={t('form.emergency')}
          hint={emergencyHint}
          icon={Siren}
          tone="danger"
        />
      </FormCard>
    </FormPage>
  )
}
