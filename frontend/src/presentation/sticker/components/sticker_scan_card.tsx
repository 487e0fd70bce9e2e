import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'

export function StickerScanCard(_props: { pet: Pet }): ReactNode {
  return null
}
