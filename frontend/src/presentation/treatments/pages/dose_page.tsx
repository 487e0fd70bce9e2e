import type { ReactNode } from 'react'

export function DosePage(): ReactNode {
  return null
}
