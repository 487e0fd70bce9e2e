import { useMemo } from 'react'

import type { Pet } from '@/domain/records'
import { buildAlbum, type StampAlbum } from '@/domain/stamp_album'
import { useCatalog } from '@/sync/hooks/use_account'
import { combineLoadStates, useRecords, type LoadState } from '@/sync/hooks/use_records'

import { useToday } from '../components/use_now'

interface StampAlbumResult {
  album: StampAlbum
  state: LoadState
}

export function useStampAlbum(pet: Pet): StampAlbumResult {
  const catalog = useCatalog()
  const today = useToday()
  const filter = { householdId: pet.household_id, petId: pet.id }
  const stamps = useRecords('stamps', filter)
  const vaccines = useRecords('vaccines', filter)
  const dewormings = useRecords('dewormings', filter)
  const weights = useRecords('weights', filter)
  const visits = useRecords('visits', filter)
  const meals = useRecords('feeding_slots', filter)
  const documents = useRecords('documents', filter)

  const records = useMemo(
    () => ({
      vaccines: vaccines.rows,
      dewormings: dewormings.rows,
      weights: weights.rows,
      visits: visits.rows,
      feeding_slots: meals.rows,
      documents: documents.rows
    }),
    [vaccines.rows, dewormings.rows, weights.rows, visits.rows, meals.rows, documents.rows]
  )
  const album = useMemo(
    () => buildAlbum(catalog, stamps.rows, { pet, records, today }),
    [catalog, stamps.rows, pet, records, today]
  )
  const state = combineLoadStates([stamps, vaccines, dewormings, weights, visits, meals, documents])
  return { album, state }
}
