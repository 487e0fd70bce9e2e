import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Option } from '../option'
import { SelectSheet } from '../select_sheet'
import { Field, type FormFieldProps } from './field'
import { PickerInput } from './picker_input'
import { useFormField } from './use_form_field'

interface SelectFieldProps extends FormFieldProps {
  options: readonly Option<string>[]
  placeholder?: string
  isClearable?: boolean
}

export function SelectField({
  name,
  options,
  placeholder,
  isClearable,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation()
  const { value, setValue, error, anchorRef } = useFormField<string | null>(name)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Field {...fieldProps} ref={anchorRef} error={error}>
      <PickerInput
        label={fieldProps.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('form.chooseOption')}
        icon={ChevronDown}
        isInvalid={!!error}
        onPress={() => setIsSheetOpen(true)}
        onClear={isClearable ? () => setValue(null) : undefined}
      />
      <SelectSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  )
}
