import type { LucideIcon } from 'lucide-react-native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Signature from 'lucide-react-native/icons/signature'

import type { PetDocument } from '@/domain/records'

import { RECORD_ICONS } from '../components/record_icons'

export type DocumentType = PetDocument['type']

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, LucideIcon> = {
  record: ClipboardList,
  lab: FlaskConical,
  prescription: Signature,
  other: RECORD_ICONS.document
}

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_TYPE_ICONS) as DocumentType[]
