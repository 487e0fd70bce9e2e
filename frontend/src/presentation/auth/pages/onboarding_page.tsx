import type { ReactNode } from 'react'

export function OnboardingPage(): ReactNode {
  return null
}
