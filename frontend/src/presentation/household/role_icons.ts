import type { LucideIcon } from 'lucide-react-native'
import Crown from 'lucide-react-native/icons/crown'
import Eye from 'lucide-react-native/icons/eye'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'

import type { Role } from '@/domain/records'
import type { ToneName } from '@/theme/tokens'

export const ROLE_ICONS: Record<Role, { icon: LucideIcon; tone: ToneName }> = {
  owner: { icon: Crown, tone: 'stamp' },
  recorder: { icon: NotebookPen, tone: 'success' },
  viewer: { icon: Eye, tone: 'visit' }
}
