import type { ReactNode } from 'react'

export function HouseholdPage(): ReactNode {
  return null
}
