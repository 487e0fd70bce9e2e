import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ROLES } from '@/domain/memberships'
import type { Role } from '@/domain/records'
import { spacing } from '@/theme/tokens'

import { DateField } from '../../components/form/date_field'
import { Field } from '../../components/form/field'
import { FormCard } from '../../components/form/form_card'
import { useFormField } from '../../components/form/use_form_field'
import { IconTile } from '../../components/icon_tile'
import { RadioCard } from '../../components/radio_card'
import { useToday } from '../../components/use_now'
import { ROLE_ICONS } from '../role_icons'

/** The fields of `MembershipFormValues`. */
export function MembershipFields(): ReactNode {
  const { t } = useTranslation('household')
  const today = useToday()
  const { value, setValue, error, anchorRef } = useFormField<Role>('role')

  return (
    <>
      <FormCard>
        <Field ref={anchorRef} label={t('membership.role')} error={error}>
          <View role="radiogroup" aria-label={t('membership.role')} style={styles.roles}>
            {ROLES.map((role) => (
              <RadioCard
                key={role}
                leading={<IconTile {...ROLE_ICONS[role]} size={36} />}
                title={t(`roles.${role}.name`)}
                description={t(`roles.${role}.description`)}
                isSelected={role === value}
                onPress={() => setValue(role)}
              />
            ))}
          </View>
        </Field>
      </FormCard>
      <FormCard>
        <DateField
          name="end_date"
          label={t('membership.endDate')}
          placeholder={t('membership.noEndDate')}
          hint={t('membership.endDateHint')}
          minimum={today}
          isClearable
        />
      </FormCard>
    </>
  )
}

const styles = StyleSheet.create({ roles: { gap: spacing.sm } })
