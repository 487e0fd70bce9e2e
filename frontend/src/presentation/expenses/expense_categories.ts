import type { LucideIcon } from 'lucide-react-native'
import Bone from 'lucide-react-native/icons/bone'
import Receipt from 'lucide-react-native/icons/receipt'
import Scissors from 'lucide-react-native/icons/scissors'

import type { Expense } from '@/domain/records'
import type { ToneName } from '@/theme/tokens'

import { RECORD_ICONS } from '../components/record_icons'

export type ExpenseCategory = Expense['category']

export const CATEGORY_APPEARANCES: Record<ExpenseCategory, { icon: LucideIcon; tone: ToneName }> = {
  food: { icon: RECORD_ICONS.feeding, tone: 'feeding' },
  vet: { icon: RECORD_ICONS.visit, tone: 'visit' },
  medicine: { icon: RECORD_ICONS.medicine, tone: 'medicine' },
  grooming: { icon: Scissors, tone: 'vaccine' },
  accessories: { icon: Bone, tone: 'document' },
  other: { icon: Receipt, tone: 'neutral' }
}

export const EXPENSE_CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as ExpenseCategory[]
