import { createPdf } from '@/domain/document_file'
import type { Pet, PetDocument } from '@/domain/records'
import { useDevice } from '@/platform/device_context'
import { useAccount } from '@/sync/hooks/use_account'

import { useSaveRecord } from '../records/use_save_record'
import type { DocumentFormValues } from './document_form_model'

/** Returns a function that stores the form's PDF on the phone and queues it with its record. */
export function useSaveDocument(
  pet: Pet,
  record: PetDocument | undefined
): (values: DocumentFormValues) => Promise<void> {
  const { files } = useDevice()
  const { engine, scanDrafts } = useAccount()
  const { fileCache, writer } = engine
  const saveRecord = useSaveRecord('documents', pet, record)

  return async ({ title, type, pages, pdf }) => {
    const details = { title, type: type ?? 'other' }
    if (record && !pdf && pages.length === 0) {
      return writer.updateRecord('documents', record, details)
    }
    const bytes = pdf
      ? await files.readBytes(pdf.uri)
      : await createPdf(await Promise.all(pages.map((page) => files.readBytes(page.uri))))
    const file = await fileCache.addFile(pet.household_id, 'pdf', bytes)
    // The server counts the pages of an imported PDF.
    const content = { file_key: file.key, bytes: bytes.length, pages: pdf ? null : pages.length }
    await saveRecord({ ...details, ...content }, [file])
    // The document is queued, so a failure here must not fail the save and invite a duplicate.
    void scanDrafts.deleteDraft(pet)
  }
}
