import { FormikProvider, useFormik } from 'formik'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, type ScrollView } from 'react-native'
import { boolean, object } from 'yup'

import { i18n } from '@/i18n/i18n'
import { useUser } from '@/sync/hooks/use_account'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Checkbox } from '../../components/checkbox'
import { Field } from '../../components/form/field'
import { createNameRule } from '../../components/form/form_rules'
import { TextInputField } from '../../components/form/text_input_field'
import { Page } from '../../components/page'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import { LegalLinks } from '../components/legal_links'
import { PageIntro } from '../../components/page_intro'
import { useHasTallViewport } from '../../components/use_has_tall_viewport'

const CONSENT_SCHEMA = object({
  displayName: createNameRule(),
  hasConsented: boolean().isTrue(() => i18n.t('auth:consent.required'))
})

export function ConsentPage(): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const runtime = useRuntime()
  const user = useUser()
  const hasTallViewport = useHasTallViewport()
  const signOut = useAction(() => runtime.signOut())
  const [failureMessage, setFailureMessage] = useState<string | null>(null)
  const scrollViewRef = useRef<ScrollView>(null)

  const form = useFormik({
    initialValues: { displayName: user.display_name, hasConsented: false },
    validationSchema: CONSENT_SCHEMA,
    async onSubmit({ displayName }) {
      setFailureMessage(null)
      try {
        await runtime.catalog.refresh()
        await runtime.updateUser({
          display_name: displayName,
          accepted_policy_version: runtime.catalog.state.getState().catalog?.policy_version
        })
      } catch (error) {
        setFailureMessage(describeError(error))
      }
    }
  })
  const errors = form.submitCount > 0 ? form.errors : {}

  async function submitConsent(): Promise<void> {
    Keyboard.dismiss()
    await form.submitForm()
    // With large text the checkbox and its error are below the visible area.
    if (form.values.displayName && !form.values.hasConsented) scrollViewRef.current?.scrollToEnd()
  }

  return (
    <Page
      scrollViewRef={scrollViewRef}
      title={t('consent.pageTitle')}
      onLeadingPress={signOut.run}
      footer={
        <>
          {failureMessage !== null && <Banner tone="danger" message={failureMessage} />}
          <Button
            label={t('common:actions.continue')}
            isLoading={form.isSubmitting}
            onPress={() => void submitConsent()}
          />
        </>
      }
    >
      <PageIntro
        illustration={hasTallViewport ? 'members' : undefined}
        title={t('consent.title')}
        message={t('consent.message', { email: user.email })}
      />
      <FormikProvider value={form}>
        <Card>
          <TextInputField
            label={t('consent.name')}
            isRequired
            hint={t('consent.nameHint')}
            error={errors.displayName}
            value={form.values.displayName}
            onChangeText={(text) => void form.setFieldValue('displayName', text)}
            autoCapitalize="words"
            autoComplete="given-name"
            returnKeyType="done"
          />
          <Field error={errors.hasConsented}>
            <Checkbox
              label={t('consent.checkbox')}
              isChecked={form.values.hasConsented}
              onChange={(isChecked) => void form.setFieldValue('hasConsented', isChecked)}
            />
          </Field>
          <LegalLinks />
        </Card>
      </FormikProvider>
    </Page>
  )
}
