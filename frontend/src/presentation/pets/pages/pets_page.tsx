import type { ReactNode } from 'react'

export function PetsPage(): ReactNode {
  return null
}
