import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session'
import { discovery } from 'expo-auth-session/providers/google'

import type { IdentityResult } from '../identity_providers'

/** Runs the authorization code flow with PKCE, which installed apps use without a secret. */
export async function signInWithGoogle(
  clientId: string,
  applicationId: string,
  nonce: string
): Promise<IdentityResult> {
  const redirectUri = `${applicationId}:/oauthredirect`
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce }
  })
  const response = await request.promptAsync(discovery)
  if (response.type === 'error' && response.error?.code !== 'access_denied') {
    throw new Error(`Google sign-in failed: error=${response.error?.code}`)
  }
  if (response.type !== 'success') return { status: 'cancelled' }

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: response.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' }
    },
    discovery
  )
  if (!idToken) throw new Error("Google's token response has no id_token")
  return {
    status: 'signed_in',
    credential: { identityToken: idToken, authorizationCode: null, displayName: null }
  }
}
