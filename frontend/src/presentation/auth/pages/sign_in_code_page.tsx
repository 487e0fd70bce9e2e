import { getStringAsync } from 'expo-clipboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorCode } from '@/api/api_error'
import { CODE_LENGTH, findCode } from '@/domain/sign_in_input'
import { useRuntime } from '@/sync/hooks/use_runtime'
import { colors } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { Field } from '../../components/form/field'
import { playHaptic } from '../../components/haptics'
import { Page } from '../../components/page'
import { useSnackbar } from '../../components/use_snackbar'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { CodeInput } from '../components/code_input'
import { PageIntro } from '../../components/page_intro'
import {
  exchangeProviderCredential,
  exchangeSignInCode,
  requestSignInCode
} from '../sign_in_requests'
import { useCountdown } from '../use_countdown'

const RESEND_DELAY_SECONDS = 30

export function SignInCodePage({ route }: PageProps<'SignInCode'>): ReactElement {
  const { email, providerSignIn } = route.params
  const { t } = useTranslation('auth')
  const runtime = useRuntime()
  const showSnackbar = useSnackbar()
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS)
  const [code, setCode] = useState('')
  const [errorMessage, setErrorMessage] = useState<string>()

  const verification = useAction(async (enteredCode: string) => {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'))
    setErrorMessage(undefined)
    try {
      const session = providerSignIn
        ? await exchangeProviderCredential(runtime.api, providerSignIn, enteredCode)
        : await exchangeSignInCode(runtime.api, email, enteredCode)
      await runtime.signIn(session)
    } catch (error) {
      playHaptic('warning')
      setErrorMessage(describeError(error))
      // After a network failure the code stays, so that it can be sent again without retyping.
      if (getErrorCode(error)?.startsWith('code_')) setCode('')
    }
  })

  function changeCode(newCode: string): void {
    setCode(newCode)
    setErrorMessage(undefined)
    if (newCode.length === CODE_LENGTH && newCode !== code) verification.run(newCode)
  }

  const paste = useAction(async () => {
    const pastedCode = findCode(await getStringAsync())
    if (pastedCode) changeCode(pastedCode)
    else setErrorMessage(t('code.nothingToPaste'))
  })

  const resend = useAction(async () => {
    changeCode('')
    try {
      await requestSignInCode(runtime.api, email)
      resendDelay.restart()
      showSnackbar({ message: t('code.resent') })
    } catch (error) {
      setErrorMessage(describeError(error))
    }
  })

  return (
    <Page title={t('code.pageTitle')}>
      <PageIntro
        title={t(providerSignIn ? 'code.confirmTitle' : 'code.title')}
        message={t('code.message', { email })}
      />
      <Card>
        <Field announcedLabel={t('code.label')} error={errorMessage}>
          <CodeInput
            label={t('code.label')}
            code={code}
            isInvalid={errorMessage !== undefined}
            onChange={changeCode}
          />
        </Field>
        {code === '' ? (
          <Button
            label={t('code.paste')}
            variant="tinted"
            icon={ClipboardPaste}
            onPress={paste.run}
          />
        ) : (
          <Button
            label={t('code.submit')}
            isLoading={verification.isRunning}
            onPress={() => verification.run(code)}
          />
        )}
      </Card>
      <AppText variant="caption" align="center">
        {t('code.help')}
      </AppText>
      {resendDelay.remainingSeconds > 0 ? (
        <AppText variant="captionMedium" color={colors.textSecondary} align="center">
          {t('code.resendIn', { seconds: resendDelay.remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('code.resend')}
          variant="text"
          size="small"
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      )}
    </Page>
  )
}
