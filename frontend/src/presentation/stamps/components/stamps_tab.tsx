import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'

export function StampsTab(_props: { pet: Pet }): ReactNode {
  return null
}
