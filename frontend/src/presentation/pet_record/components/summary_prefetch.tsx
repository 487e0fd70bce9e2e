import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'
import { usePlan } from '@/sync/hooks/use_plan'
import { useBook, useExpenseTotals } from '@/sync/hooks/use_summaries'

import { useBookAccess } from '../../book/use_book_access'

interface SummaryPrefetchProps {
  pet: Pet
}

/**
 * Downloads the book and the expense totals, so that all of an opened pet is readable offline.
 * As a hook, it would render the whole page again after each pull.
 */
export function SummaryPrefetch({ pet }: SummaryPrefetchProps): ReactNode {
  useBook(pet, { enabled: useBookAccess().canOpenBook })
  useExpenseTotals({ enabled: usePlan().features.includes('expense_totals') })
  return null
}
