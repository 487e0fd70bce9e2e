import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { ApiError, getErrorCode } from '@/api/api_error'
import { hasEmailShape } from '@/domain/sign_in_input'
import { useDevice } from '@/platform/device_context'
import type { IdentityProviderName } from '@/platform/identity_providers'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { describeError, getFieldErrors } from '../errors/describe_error'
import { useAppNavigation } from '../navigation/use_app_navigation'
import {
  exchangeProviderCredential,
  requestSignInCode,
  type ProviderSignIn
} from './sign_in_requests'

export type SignInMethod = 'email' | IdentityProviderName

interface SignInFailure {
  /** `email` is shown beside the field, `general` in a banner. */
  location: 'email' | 'general'
  message: string
}

interface SignIn {
  runningMethod: SignInMethod | null
  failure: SignInFailure | null
  clearFailure(): void
  continueWithEmail(email: string): void
  continueWithProvider(provider: IdentityProviderName): void
}

/** Starts one sign-in method at a time. */
export function useSignIn(): SignIn {
  const { t } = useTranslation('auth')
  const { identity } = useDevice()
  const runtime = useRuntime()
  const navigation = useAppNavigation()
  const [runningMethod, setRunningMethod] = useState<SignInMethod | null>(null)
  const [failure, setFailure] = useState<SignInFailure | null>(null)
  const isRunningRef = useRef(false)

  async function runMethod(method: SignInMethod, perform: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setRunningMethod(method)
    setFailure(null)
    try {
      await perform()
    } catch (error) {
      setFailure(describeFailure(method, error))
    } finally {
      isRunningRef.current = false
      setRunningMethod(null)
    }
  }

  function describeFailure(method: SignInMethod, error: unknown): SignInFailure {
    if (method !== 'email' && !(error instanceof ApiError)) {
      return { location: 'general', message: t(`signIn.providerFailed.${method}`) }
    }
    const emailMessage = getFieldErrors(error).email
    if (emailMessage) return { location: 'email', message: emailMessage }
    return { location: 'general', message: describeError(error) }
  }

  async function openCodePage(email: string, providerSignIn?: ProviderSignIn): Promise<void> {
    // KeyboardAvoidingView makes no room for a keyboard that was open before the page mounted.
    Keyboard.dismiss()
    await requestSignInCode(runtime.api, email)
    navigation.navigate('SignInCode', { email, providerSignIn })
  }

  async function signInWithProvider(provider: IdentityProviderName): Promise<void> {
    const { nonce, nonce_hash: nonceHash } = await runtime.api.request('post', '/auth/nonce')
    const result = await identity.signIn(provider, nonceHash)
    if (result.status === 'cancelled') return
    const providerSignIn = { provider, nonce, credential: result.credential }
    try {
      await runtime.signIn(await exchangeProviderCredential(runtime.api, providerSignIn))
    } catch (error) {
      const email = error instanceof ApiError ? error.body?.details?.email : undefined
      if (getErrorCode(error) !== 'email_code_required' || !email) throw error
      await openCodePage(email, providerSignIn)
    }
  }

  return {
    runningMethod,
    failure,
    clearFailure: () => setFailure(null),
    continueWithEmail(email) {
      if (hasEmailShape(email)) void runMethod('email', () => openCodePage(email))
      else setFailure({ location: 'email', message: t('signIn.invalidEmail') })
    },
    continueWithProvider: (provider) => void runMethod(provider, () => signInWithProvider(provider))
  }
}
