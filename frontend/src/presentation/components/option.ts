import type { LucideIcon } from 'lucide-react-native'

export interface Option<Value> {
  value: Value
  label: string
  icon?: LucideIcon
}

export interface LabelledAction {
  label: string
  onPress: () => void
  icon?: LucideIcon
}
