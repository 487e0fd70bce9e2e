import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'

import type { ToneName } from '@/theme/tokens'

import { MenuSwitchRow } from '../menu_switch_row'
import { Field, type FormFieldProps } from './field'
import { useFormField } from './use_form_field'

interface SwitchFieldProps extends FormFieldProps {
  icon?: LucideIcon
  tone?: ToneName
}

export function SwitchField({ name, label, hint, icon, tone }: SwitchFieldProps): ReactElement {
  const { value, setValue, error, anchorRef } = useFormField<boolean>(name)
  return (
    <Field ref={anchorRef} announcedLabel={label} error={error}>
      <MenuSwitchRow
        title={label}
        subtitle={hint}
        icon={icon}
        tone={tone}
        value={value}
        onChange={setValue}
      />
    </Field>
  )
}
