import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { LINK_FEATURE_BY_SCOPE, RECORD_SCOPES, type RecordScope } from '@/domain/record_scopes'
import { usePlan } from '@/sync/hooks/use_plan'
import { spacing } from '@/theme/tokens'

import { Field } from '../../components/form/field'
import { useFormField } from '../../components/form/use_form_field'
import { IconTile } from '../../components/icon_tile'
import { RadioCard } from '../../components/radio_card'
import { useAction } from '../../errors/use_action'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { SCOPE_ICONS } from '../../reports/scope_icons'

const LOCKED_ICON = { icon: Lock, tone: 'neutral' } as const

export function ScopeField(): ReactNode {
  const { t } = useTranslation(['vet_links', 'reports'])
  const { features } = usePlan()
  const { checkFeature } = useUpgradePrompt()
  const { value, setValue } = useFormField<RecordScope>('scope')
  const selection = useAction(async (scope: RecordScope) => {
    const feature = LINK_FEATURE_BY_SCOPE[scope]
    if (!feature || (await checkFeature(feature))) setValue(scope)
  })

  return (
    <Field label={t('form.scope')}>
      <View role="radiogroup" aria-label={t('form.scope')} style={styles.scopes}>
        {RECORD_SCOPES.map((scope) => {
          const feature = LINK_FEATURE_BY_SCOPE[scope]
          const isLocked = feature !== null && !features.includes(feature)
          return (
            <RadioCard
              key={scope}
              leading={<IconTile {...(isLocked ? LOCKED_ICON : SCOPE_ICONS[scope])} size={36} />}
              title={t(`reports:scopes.${scope}.name`)}
              description={t(`reports:scopes.${scope}.description`)}
              isSelected={scope === value}
              onPress={() => selection.run(scope)}
            />
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({ scopes: { gap: spacing.sm } })
