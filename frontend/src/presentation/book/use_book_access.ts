import { getBookAccess, type BookAccess } from '@/domain/book_access'
import { useCatalog } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { useNow } from '../components/use_now'

export function useBookAccess(): BookAccess {
  return getBookAccess(useCatalog(), useHousehold().household, useNow())
}
