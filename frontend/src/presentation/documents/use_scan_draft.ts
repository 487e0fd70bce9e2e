import { useQuery } from '@tanstack/react-query'
import { useFormikContext } from 'formik'
import { useEffect, useState } from 'react'

import type { Pet } from '@/domain/records'
import { useAccount } from '@/sync/hooks/use_account'
import type { LoadState } from '@/sync/hooks/use_records'
import type { ScanDraft } from '@/sync/storage/scan_draft_store'

import { useScreenClose } from '../navigation/use_screen_close'
import type { DocumentFormValues } from './document_form_model'

interface ScanDraftState extends LoadState {
  /** The draft that an earlier form left, until the user continues or discards it. */
  offeredDraft: ScanDraft | null
  /** True while the stored draft lacks the form's latest change. */
  hasWriteFailed: boolean
  continueDraft(draft: ScanDraft): void
  discardDraft(): void
}

/** Offers the pet's stored draft, and from then on keeps it equal to the document form. */
export function useScanDraft(pet: Pet): ScanDraftState {
  const { scanDrafts } = useAccount()
  const { values, setValues } = useFormikContext<DocumentFormValues>()
  const { title, type, pages } = values
  const [isAnswered, setIsAnswered] = useState(false)
  const [hasWriteFailed, setHasWriteFailed] = useState(false)
  const query = useQuery({
    queryKey: ['scan_draft', pet.id],
    queryFn: () => scanDrafts.readDraft(pet),
    staleTime: Infinity
  })
  const offeredDraft = isAnswered ? null : (query.data ?? null)
  const ownsDraft = query.isSuccess && offeredDraft === null

  useEffect(() => {
    if (!ownsDraft) return
    const write =
      pages.length > 0
        ? scanDrafts.saveDraft(pet, { title, type, pages })
        : scanDrafts.deleteDraft(pet)
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(pages.length > 0)
    )
  }, [ownsDraft, scanDrafts, pet, title, type, pages])

  // A form with pages closes only once the user has saved them or agreed to discard them.
  useScreenClose(() => {
    if (ownsDraft) void scanDrafts.deleteDraft(pet)
  })

  return {
    isLoading: query.isPending,
    error: query.error,
    retry: () => void query.refetch(),
    offeredDraft,
    hasWriteFailed,

    continueDraft(draft) {
      void setValues((current) => ({
        ...current,
        title: current.title || draft.title,
        type: current.type ?? draft.type,
        pages: draft.pages.map((page) => ({ ...page, sourceUri: page.uri, rotationDegrees: 0 }))
      }))
      setIsAnswered(true)
    },

    discardDraft: () => setIsAnswered(true)
  }
}
