import type { LucideIcon } from 'lucide-react-native'

import type { PetRecordType } from '@/domain/records'
import type { ToneName } from '@/theme/tokens'

import { RECORD_ICONS } from '../components/record_icons'

/** The record types that a member logs through a form. */
export type LoggedType = Exclude<PetRecordType, 'doses' | 'stamps'>

interface RecordKind {
  icon: LucideIcon
  tone: ToneName
}

export const RECORD_KINDS: Record<LoggedType, RecordKind> = {
  vaccines: { icon: RECORD_ICONS.vaccine, tone: 'vaccine' },
  dewormings: { icon: RECORD_ICONS.deworming, tone: 'deworming' },
  treatments: { icon: RECORD_ICONS.medicine, tone: 'medicine' },
  weights: { icon: RECORD_ICONS.weight, tone: 'weight' },
  visits: { icon: RECORD_ICONS.visit, tone: 'visit' },
  feeding_slots: { icon: RECORD_ICONS.feeding, tone: 'feeding' },
  documents: { icon: RECORD_ICONS.document, tone: 'document' },
  expenses: { icon: RECORD_ICONS.expense, tone: 'expense' }
}

export const LOGGED_TYPES = Object.keys(RECORD_KINDS) as LoggedType[]

export function isLoggedType(recordType: string): recordType is LoggedType {
  return recordType in RECORD_KINDS
}
