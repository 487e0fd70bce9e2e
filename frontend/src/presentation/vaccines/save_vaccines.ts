import type { CalendarDate } from '@/domain/calendar_date'
import type { RecordFields, Vaccine } from '@/domain/records'
import { findGroupByName, findScheduleEntry, findVaccineGroup } from '@/domain/vaccine_schedule'
import type { Language } from '@/i18n/language'
import type { FileReference } from '@/sync/cache/file_cache'
import type { SyncEngine } from '@/sync/sync_engine'

import {
  findSpeciesEntry,
  listVaccineFields,
  type VaccineFormContext,
  type VaccineFormValues
} from './vaccine_form_model'

type VaccineFields = RecordFields<'vaccines'>

/** Queues the edits of a submitted vaccine form. */
export async function saveVaccines(
  engine: SyncEngine,
  context: VaccineFormContext,
  values: VaccineFormValues & { given_on: CalendarDate },
  language: Language
): Promise<void> {
  const { writer, fileCache } = engine
  const { pet, record } = context
  const newSticker = values.newStickerUri
    ? await fileCache.addFile(pet.household_id, 'jpg', values.newStickerUri)
    : null
  const stickerKey = newSticker?.key ?? values.sticker_key
  const uploads = newSticker
    ? [newSticker]
    : listQueuedUploads(engine, pet.household_id, stickerKey)
  const vaccines = listVaccineFields(context, { ...values, sticker_key: stickerKey }, language)

  const freeText = vaccines.find(({ schedule_code }) => schedule_code === null)
  if (freeText) await convertDosesToFreeText(engine, context, freeText.name)

  const editedVaccine = record && findEditedVaccine(context, record, vaccines)
  if (record && editedVaccine) {
    const isDismissed = record.is_dismissed && editedVaccine.vet_next === record.vet_next
    const changes = { ...editedVaccine, is_dismissed: isDismissed }
    await writer.updateRecord('vaccines', record, changes, newSticker ? [newSticker] : [])
  }
  const newVaccines = vaccines.filter((vaccine) => vaccine !== editedVaccine)
  await writer.createRecords('vaccines', pet.household_id, newVaccines, uploads)
}

/** A new record that shares a sticker must wait for the upload that an earlier edit queued. */
function listQueuedUploads(
  engine: SyncEngine,
  householdId: string,
  stickerKey: string | null
): FileReference[] {
  if (!stickerKey || !engine.replica.outbox.hasUpload(stickerKey)) return []
  return [{ householdId, key: stickerKey, extension: 'jpg' }]
}

/** When an edit adds groups, `record` keeps its own and the others become new records. */
function findEditedVaccine(
  context: VaccineFormContext,
  record: Vaccine,
  vaccines: VaccineFields[]
): VaccineFields | undefined {
  const storedGroup = findSpeciesEntry(context, record)?.vaccine_group
  const sameGroupVaccine = vaccines.find(
    ({ schedule_code }) =>
      findScheduleEntry(context.catalog, schedule_code)?.vaccine_group === storedGroup
  )
  return sameGroupVaccine ?? vaccines[0]
}

/**
 * Converts the pet's other doses of the vaccine `name` whose code its corrected species lacks.
 * Free text groups by name, so a dose that kept its code would never be superseded.
 */
async function convertDosesToFreeText(
  { writer }: SyncEngine,
  context: VaccineFormContext,
  name: string
): Promise<void> {
  for (const vaccine of context.history) {
    const group = findVaccineGroup(context.catalog, vaccine.schedule_code)
    if (group && !findSpeciesEntry(context, vaccine) && findGroupByName([group], name)) {
      await writer.updateRecord('vaccines', vaccine, { name, schedule_code: null })
    }
  }
}
