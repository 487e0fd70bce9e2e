import type { ReactElement } from 'react'

import { useDevicePreference } from '@/sync/hooks/use_preference'
import { useRuntimeState } from '@/sync/hooks/use_runtime'
import type { Preference } from '@/sync/storage/preference_store'

import { useAction } from '../../errors/use_action'
import { OnboardingPage } from './onboarding_page'
import { SignInPage } from './sign_in_page'

const HAS_SEEN_ONBOARDING: Preference<boolean> = {
  name: 'has_seen_onboarding',
  defaultValue: false
}

/** The first screen without a session: the slides once per phone, then sign-in. */
export function WelcomePage(): ReactElement {
  const [hasSeenOnboarding, setHasSeenOnboarding] = useDevicePreference(HAS_SEEN_ONBOARDING)
  const hasSessionExpired = useRuntimeState((state) => state.hasSessionExpired)
  const finishOnboarding = useAction(() => setHasSeenOnboarding(true))

  if (hasSeenOnboarding || hasSessionExpired) return <SignInPage />
  return <OnboardingPage onFinish={finishOnboarding.run} />
}
