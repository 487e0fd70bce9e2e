import type { ReactNode } from 'react'

export function ClinicsPage(): ReactNode {
  return null
}
