import type { ComponentType } from 'react'

export type IdentityProviderName = 'apple' | 'google'

export interface IdentityCredential {
  identityToken: string
  /** Apple only. The server exchanges it for the token that account deletion revokes. */
  authorizationCode: string | null
  /** Apple only, and only on the first sign-in. */
  displayName: string | null
}

export type IdentityResult =
  { status: 'signed_in'; credential: IdentityCredential } | { status: 'cancelled' }

export interface AppleButtonProps {
  onPress: () => void
}

export interface IdentityProviders {
  /** The providers that this build is configured for, in display order. */
  availableProviders: IdentityProviderName[]
  /** The identity token's `nonce` claim equals `nonce`. Rejects when the provider fails. */
  signIn(provider: IdentityProviderName, nonce: string): Promise<IdentityResult>
  /** Apple's own button on iOS. Null elsewhere, where the screen draws the button. */
  AppleButton: ComponentType<AppleButtonProps> | null
}
