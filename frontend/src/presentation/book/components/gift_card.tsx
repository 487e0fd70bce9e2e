import type { ReactNode } from 'react'

export function GiftCard(): ReactNode {
  return null
}
