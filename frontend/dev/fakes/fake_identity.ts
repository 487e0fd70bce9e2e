import type { IdentityProviders } from '@/platform/identity_providers'

import type { CredentialIssuer } from './credential_issuer'
import type { DeviceScript } from './device_script'

export function createFakeIdentity(
  script: DeviceScript,
  issuer: CredentialIssuer
): IdentityProviders {
  return {
    availableProviders: ['apple', 'google'],
    AppleButton: null,
    async signIn(provider, nonce) {
      if (script.identityOutcome === 'cancelled') return { status: 'cancelled' }
      if (script.identityOutcome === 'failed') throw new Error(`Scripted ${provider} failure`)
      const isApple = provider === 'apple'
      return {
        status: 'signed_in',
        credential: {
          identityToken: await issuer.issueIdentityToken(provider, script.identityEmail, nonce),
          authorizationCode: isApple ? 'development-authorization-code' : null,
          displayName: isApple ? 'Valentina Ríos' : null
        }
      }
    }
  }
}
