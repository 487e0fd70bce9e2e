import type { ReactNode } from 'react'

export function PetFormPage(): ReactNode {
  return null
}
