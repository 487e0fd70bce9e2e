import type { ReactNode } from 'react'

export function ShareRecordPage(): ReactNode {
  return null
}
