import type { LucideIcon } from 'lucide-react-native'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'

import type { RecordScope } from '@/domain/record_scopes'
import type { ToneName } from '@/theme/tokens'

export const SCOPE_ICONS: Record<RecordScope, { icon: LucideIcon; tone: ToneName }> = {
  card: { icon: Syringe, tone: 'vaccine' },
  summary: { icon: Stethoscope, tone: 'visit' },
  full: { icon: FolderOpen, tone: 'document' }
}
