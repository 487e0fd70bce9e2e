import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication'
import { AuthRequest } from 'expo-auth-session'
import { openAuthSessionAsync } from 'expo-web-browser'

import type { IdentityResult } from '../identity_providers'

const AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize'

/** The server's callback forwards Apple's form fields to this URL. */
const APP_RETURN_URL = 'alpelo://auth/apple'

function createResult(
  identityToken: string | null | undefined,
  authorizationCode: string | null | undefined,
  nameParts: (string | null | undefined)[]
): IdentityResult {
  if (!identityToken || !authorizationCode) {
    throw new Error("Apple's response has no identity token or no authorization code")
  }
  const displayName = nameParts.filter(Boolean).join(' ') || null
  return { status: 'signed_in', credential: { identityToken, authorizationCode, displayName } }
}

export async function signInWithAppleNatively(nonce: string): Promise<IdentityResult> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL]
    })
    return createResult(identityToken, authorizationCode, [
      fullName?.givenName,
      fullName?.familyName
    ])
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return { status: 'cancelled' }
    }
    throw error
  }
}

/** Apple returns the name and email only by `form_post`, so the redirect goes through the API. */
export async function signInWithAppleInBrowser(
  servicesId: string,
  apiUrl: string,
  nonce: string
): Promise<IdentityResult> {
  const request = new AuthRequest({
    clientId: servicesId,
    redirectUri: `${apiUrl}/auth/apple/callback`,
    responseType: 'code id_token',
    scopes: ['name', 'email'],
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' }
  })
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT })
  // Apple's documentation requires spaces encoded as %20.
  const session = await openAuthSessionAsync(url.replace(/\+/g, '%20'), APP_RETURN_URL)
  if (session.type !== 'success') return { status: 'cancelled' }

  const response = request.parseReturnUrl(session.url)
  if (response.type !== 'success') {
    const errorCode = response.type === 'error' ? response.error?.code : response.type
    if (errorCode === 'user_cancelled_authorize') return { status: 'cancelled' }
    throw new Error(`Apple sign-in failed: error=${errorCode}`)
  }
  const { id_token: identityToken, code, user } = response.params
  const name: Record<string, string> | undefined = user ? JSON.parse(user).name : undefined
  return createResult(identityToken, code, [name?.firstName, name?.lastName])
}
