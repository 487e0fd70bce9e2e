import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'

import { useUser } from '@/sync/hooks/use_account'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createNameRule } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'

const DISPLAY_NAME_SCHEMA = object({ display_name: createNameRule() })

export function DisplayNamePage(): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common'])
  const runtime = useRuntime()
  const user = useUser()

  return (
    <FormPage
      title={t('displayName.title')}
      submitLabel={t('common:actions.save')}
      initialValues={{ display_name: user.display_name }}
      validationSchema={DISPLAY_NAME_SCHEMA}
      onSubmit={(values) => runtime.updateUser(values)}
    >
      <FormCard>
        <TextField
          name="display_name"
          label={t('auth:consent.name')}
          hint={t('auth:consent.nameHint')}
          isRequired
          autoFocus
          autoCapitalize="words"
          autoComplete="given-name"
        />
      </FormCard>
    </FormPage>
  )
}
