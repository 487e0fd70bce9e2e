import type { ReactNode } from 'react'

export function EmergencyButton(_props: { variant: 'header' | 'record' }): ReactNode {
  return null
}
