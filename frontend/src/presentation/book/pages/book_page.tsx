import type { ReactNode } from 'react'

export function BookPage(): ReactNode {
  return null
}
