import type { ReactNode } from 'react'

import type { Stage } from '../../navigation/screen_definition'

export function InviteLinkHandler(_props: { stage: Stage }): ReactNode {
  return null
}
