import type { ReactNode } from 'react'

export function AgendaPage(): ReactNode {
  return null
}
