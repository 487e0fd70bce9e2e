import type { ReactNode } from 'react'

export function StampCelebration(): ReactNode {
  return null
}
