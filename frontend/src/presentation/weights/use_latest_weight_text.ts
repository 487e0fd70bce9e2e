import type { Pet } from '@/domain/records'

export function useLatestWeightText(_pet: Pet): string | null {
  return null
}
