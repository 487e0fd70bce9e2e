import { Platform } from 'react-native'

import type { IdentityProviderName, IdentityProviders, IdentityResult } from '../identity_providers'
import { signInWithAppleInBrowser, signInWithAppleNatively } from './apple_sign_in'
import type { BuildSettings } from './build_settings'
import { signInWithGoogle } from './google_sign_in'
import { NativeAppleButton } from './native_apple_button'

export function createNativeIdentity(settings: BuildSettings): IdentityProviders {
  const { apiUrl, applicationId, appleServicesId } = settings
  const isIos = Platform.OS === 'ios'
  const googleClientId = isIos ? settings.googleIosClientId : settings.googleAndroidClientId

  const flows = new Map<IdentityProviderName, (nonce: string) => Promise<IdentityResult>>()
  if (isIos) {
    flows.set('apple', signInWithAppleNatively)
  } else if (appleServicesId) {
    flows.set('apple', (nonce) => signInWithAppleInBrowser(appleServicesId, apiUrl, nonce))
  }
  if (googleClientId) {
    flows.set('google', (nonce) => signInWithGoogle(googleClientId, applicationId, nonce))
  }

  return {
    availableProviders: [...flows.keys()],
    AppleButton: isIos ? NativeAppleButton : null,
    async signIn(provider, nonce) {
      const runFlow = flows.get(provider)
      if (!runFlow) throw new Error(`This build has no client id for provider "${provider}"`)
      return runFlow(nonce)
    }
  }
}
