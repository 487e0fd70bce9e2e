import type { ReactNode } from 'react'

export function TimelinePage(): ReactNode {
  return null
}
