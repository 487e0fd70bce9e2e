import type { ReactNode } from 'react'

export function HouseholdSetupPage(): ReactNode {
  return null
}
