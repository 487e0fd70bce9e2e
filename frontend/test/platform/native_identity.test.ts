import { signInAsync } from 'expo-apple-authentication'
import { exchangeCodeAsync, TokenResponse } from 'expo-auth-session'
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser'
import { Platform } from 'react-native'

import type { BuildSettings } from '@/platform/native/build_settings'
import { createNativeIdentity } from '@/platform/native/native_identity'

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn()
}))
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn()
}))
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn()
}))
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
  digestStringAsync: async () => 'challenge'
}))

const UNCONFIGURED: BuildSettings = {
  apiUrl: 'https://api.test',
  appVersion: '1.0.0',
  applicationId: 'co.alpelo.app',
  variant: 'production'
}
const identity = createNativeIdentity({
  ...UNCONFIGURED,
  appleServicesId: 'co.alpelo.web',
  googleIosClientId: 'ios-client',
  googleAndroidClientId: 'android-client'
})

/** Makes the browser return to the app with the request's `state` and `fields`. */
function redirectWith(fields: Record<string, string>): void {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state') ?? ''
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...fields })}` }
  })
}

function getAuthorizationParameters(): Record<string, string> {
  const url = jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? ''
  return Object.fromEntries(new URL(url).searchParams)
}

test('offers only the providers that need no client id when none is set', () => {
  const expected = Platform.OS === 'ios' ? ['apple'] : []
  expect(createNativeIdentity(UNCONFIGURED).availableProviders).toEqual(expected)
})

describe('Google', () => {
  beforeEach(() => {
    redirectWith({ code: 'code' })
    jest
      .mocked(exchangeCodeAsync)
      .mockResolvedValue(new TokenResponse({ accessToken: 'access', idToken: 'identity' }))
  })

  test("sends the nonce, a PKCE challenge and the platform's client id", async () => {
    await identity.signIn('google', 'nonce')
    expect(getAuthorizationParameters()).toMatchObject({
      nonce: 'nonce',
      code_challenge: 'challenge',
      client_id: `${Platform.OS}-client`,
      redirect_uri: 'co.alpelo.app:/oauthredirect'
    })
  })

  test('returns the identity token of the code exchange', async () => {
    expect(await identity.signIn('google', 'nonce')).toEqual({
      status: 'signed_in',
      credential: { identityToken: 'identity', authorizationCode: null, displayName: null }
    })
  })

  test('treats a closed browser as cancelled', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL })
    expect(await identity.signIn('google', 'nonce')).toEqual({ status: 'cancelled' })
  })

  test('treats refused consent as cancelled', async () => {
    redirectWith({ error: 'access_denied' })
    expect(await identity.signIn('google', 'nonce')).toEqual({ status: 'cancelled' })
  })

  test('rejects a response with another state', async () => {
    redirectWith({ code: 'code', state: 'other' })
    await expect(identity.signIn('google', 'nonce')).rejects.toThrow('state_mismatch')
  })
})

const APPLE_RESULT = {
  status: 'signed_in',
  credential: { identityToken: 'identity', authorizationCode: 'code', displayName: 'Ana Muñoz' }
}

if (Platform.OS === 'ios') {
  describe('Apple on iOS', () => {
    const signInNatively = signInAsync as jest.Mock
    beforeEach(() => {
      signInNatively.mockResolvedValue({
        identityToken: 'identity',
        authorizationCode: 'code',
        fullName: { givenName: 'Ana', familyName: 'Muñoz' }
      })
    })

    test('sends the nonce', async () => {
      await identity.signIn('apple', 'nonce')
      expect(signInNatively).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce' }))
    })

    test('returns the token, the code and the name', async () => {
      expect(await identity.signIn('apple', 'nonce')).toEqual(APPLE_RESULT)
    })

    test('treats a dismissed sheet as cancelled', async () => {
      signInNatively.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }))
      expect(await identity.signIn('apple', 'nonce')).toEqual({ status: 'cancelled' })
    })
  })
} else {
  describe('Apple on Android', () => {
    beforeEach(() => {
      const user = JSON.stringify({ name: { firstName: 'Ana', lastName: 'Muñoz' } })
      redirectWith({ id_token: 'identity', code: 'code', user })
    })

    test("sends the nonce and asks for a form post to the API's callback", async () => {
      await identity.signIn('apple', 'nonce')
      expect(getAuthorizationParameters()).toMatchObject({
        nonce: 'nonce',
        client_id: 'co.alpelo.web',
        response_mode: 'form_post',
        response_type: 'code id_token',
        redirect_uri: 'https://api.test/auth/apple/callback'
      })
    })

    test('returns the token, the code and the name', async () => {
      expect(await identity.signIn('apple', 'nonce')).toEqual(APPLE_RESULT)
    })

    test("treats Apple's cancel button as cancelled", async () => {
      redirectWith({ error: 'user_cancelled_authorize' })
      expect(await identity.signIn('apple', 'nonce')).toEqual({ status: 'cancelled' })
    })

    test('rejects a response with another state', async () => {
      redirectWith({ id_token: 'identity', code: 'code', state: 'other' })
      await expect(identity.signIn('apple', 'nonce')).rejects.toThrow('state_mismatch')
    })
  })
}
