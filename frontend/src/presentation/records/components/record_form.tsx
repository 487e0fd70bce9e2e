import type { FormikProps, FormikValues } from 'formik'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { AnyObjectSchema } from 'yup'

import type { Pet, Row } from '@/domain/records'

import { FormPage } from '../../components/form/form_page'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import type { LoggedType } from '../record_kinds'
import { PetHeading } from './pet_heading'

interface RecordFormScaffoldProps<Values> {
  recordType: LoggedType
  pet: Pet
  record: Row | undefined
  initialValues: Values
  validationSchema: AnyObjectSchema
  /** Queues the edit. Resolving to false keeps the form open. */
  onSubmit(values: Values): Promise<void | false>
  children: ReactNode | ((formik: FormikProps<Values>) => ReactNode)
}

/** The form page of every pet record type: titles, the pet, and the server's refusal, if any. */
export function RecordForm<Values extends FormikValues>({
  recordType,
  pet,
  record,
  children,
  ...formProps
}: RecordFormScaffoldProps<Values>): ReactNode {
  const { t } = useTranslation('records')
  return (
    <FormPage<Values>
      {...formProps}
      title={t(`types.${recordType}.${record ? 'edit' : 'new'}`)}
      submitLabel={t(`types.${recordType}.save`)}
    >
      {(formik) => (
        <>
          <PetHeading pet={pet} />
          <RejectedEditBanner recordId={record?.id} hasAction={false} />
          {typeof children === 'function' ? children(formik) : children}
        </>
      )}
    </FormPage>
  )
}
