import type { ApiClient } from '@/api/api_client'
import type { IdentityCredential, IdentityProviderName } from '@/platform/identity_providers'
import type { Session } from '@/sync/session/app_runtime'

export interface ProviderSignIn {
  provider: IdentityProviderName
  nonce: string
  credential: IdentityCredential
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.request('post', '/auth/code', { body: { email } })
}

export function exchangeSignInCode(api: ApiClient, email: string, code: string): Promise<Session> {
  return api.request('post', '/auth/verify', { body: { email, code } })
}

/** Rejects with `email_code_required` when the provider does not vouch for the address. */
export function exchangeProviderCredential(
  api: ApiClient,
  { provider, nonce, credential }: ProviderSignIn,
  emailCode?: string
): Promise<Session> {
  const body = { identity_token: credential.identityToken, nonce, email_code: emailCode }
  if (provider === 'google') return api.request('post', '/auth/google', { body })
  return api.request('post', '/auth/apple', {
    body: {
      ...body,
      authorization_code: credential.authorizationCode ?? undefined,
      display_name: credential.displayName ?? undefined
    }
  })
}
