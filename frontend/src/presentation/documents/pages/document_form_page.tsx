import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BYTES_PER_MEGABYTE } from '@/domain/document_file'
import { useRecordEdit } from '@/sync/hooks/use_outbox'
import { usePlan } from '@/sync/hooks/use_plan'

import { ChoiceField } from '../../components/form/choice_field'
import { FormCard } from '../../components/form/form_card'
import { TextField } from '../../components/form/text_field'
import { SectionHeader } from '../../components/section_header'
import { RecordForm } from '../../records/components/record_form'
import type { RecordFormProps } from '../../records/record_views'
import { DocumentContentField } from '../components/document_content_field'
import { createDocumentSchema, getInitialValues } from '../document_form_model'
import { DOCUMENT_TYPES } from '../document_types'
import { useSaveDocument } from '../use_save_document'
import { DocumentLimitPage } from './document_limit_page'

export function DocumentFormPage({
  pet,
  record,
  history
}: RecordFormProps<'documents'>): ReactNode {
  const { t } = useTranslation('documents')
  const { limits } = usePlan()
  const saveDocument = useSaveDocument(pet, record)
  const isRejected = Boolean(useRecordEdit(record?.id)?.rejection)

  // An upgrade opens the form, but a downgrade does not close it over the scanned pages.
  const [isAllowed, setIsAllowed] = useState(record !== undefined)
  if (!isAllowed && history.length < limits.documents_per_pet) setIsAllowed(true)
  if (!isAllowed) return <DocumentLimitPage pet={pet} documentCount={history.length} />

  const maximumBytes = limits.file_megabytes * BYTES_PER_MEGABYTE
  return (
    <RecordForm
      recordType="documents"
      pet={pet}
      record={record}
      initialValues={getInitialValues(record)}
      validationSchema={createDocumentSchema(record !== undefined, maximumBytes)}
      onSubmit={saveDocument}
    >
      {isRejected && <SectionHeader title={t('form.replaceFile')} />}
      {(!record || isRejected) && <DocumentContentField pet={pet} />}
      <FormCard>
        <TextField
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          isRequired
        />
        <ChoiceField
          name="type"
          label={t('form.type')}
          isRequired
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
      </FormCard>
    </RecordForm>
  )
}
