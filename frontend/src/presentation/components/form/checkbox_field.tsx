import type { ReactElement } from 'react'

import { Checkbox } from '../checkbox'
import { Field, type FormFieldProps } from './field'
import { useFormField } from './use_form_field'

export function CheckboxField({ name, label, hint }: FormFieldProps): ReactElement {
  const { value, setValue, error, anchorRef } = useFormField<boolean>(name)
  return (
    <Field ref={anchorRef} announcedLabel={label} hint={hint} error={error}>
      <Checkbox label={label} isChecked={value} onChange={setValue} />
    </Field>
  )
}
