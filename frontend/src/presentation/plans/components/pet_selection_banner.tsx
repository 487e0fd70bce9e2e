import type { ReactNode } from 'react'

export function PetSelectionBanner(): ReactNode {
  return null
}
