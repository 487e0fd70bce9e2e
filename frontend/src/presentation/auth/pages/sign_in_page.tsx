import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { normalizeEmail } from '@/domain/sign_in_input'
import { useDevice } from '@/platform/device_context'
import { useRuntimeState } from '@/sync/hooks/use_runtime'
import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { TextInputField } from '../../components/form/text_input_field'
import { Page } from '../../components/page'
import { BrandHeader } from '../components/brand_header'
import { LegalLinks } from '../components/legal_links'
import { PageIntro } from '../../components/page_intro'
import { ProviderButton } from '../components/provider_button'
import { useHasTallViewport } from '../../components/use_has_tall_viewport'
import { useSignIn } from '../use_sign_in'

export function SignInPage(): ReactElement {
  const { t } = useTranslation('auth')
  const { availableProviders } = useDevice().identity
  const hasSessionExpired = useRuntimeState((state) => state.hasSessionExpired)
  const signIn = useSignIn()
  const { failure, runningMethod } = signIn
  const [emailText, setEmailText] = useState('')
  const hasTallViewport = useHasTallViewport()

  function submitEmail(): void {
    signIn.continueWithEmail(normalizeEmail(emailText))
  }

  return (
    <Page header={<BrandHeader />}>
      <PageIntro
        illustration={hasTallViewport ? 'pets' : undefined}
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
      {hasSessionExpired && <Banner tone="warning" message={t('signIn.sessionExpired')} />}
      {failure?.location === 'general' && <Banner tone="danger" message={failure.message} />}
      <Card>
        <TextInputField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={t('signIn.emailHint')}
          error={failure?.location === 'email' ? failure.message : undefined}
          value={emailText}
          onChangeText={(text) => {
            setEmailText(text)
            signIn.clearFailure()
          }}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
        <Button
          label={t('signIn.sendCode')}
          isLoading={runningMethod === 'email'}
          onPress={submitEmail}
        />
      </Card>
      {availableProviders.length > 0 && (
        <View style={styles.separator}>
          <View style={styles.line} />
          <AppText variant="caption">{t('signIn.or')}</AppText>
          <View style={styles.line} />
        </View>
      )}
      {availableProviders.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={runningMethod === provider}
          onPress={() => signIn.continueWithProvider(provider)}
        />
      ))}
      <LegalLinks />
    </Page>
  )
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.divider }
})
