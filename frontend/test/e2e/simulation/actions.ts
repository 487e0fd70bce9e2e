import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import { ApiError, isNetworkError } from '@/api/api_error'
import type { Dose, Membership, RecordType, Row, Schemas } from '@/domain/records'

import { RECORD_DEFAULTS } from '../../../dev/memory_server/record_defaults'
import { SAMPLE_IMAGE } from '../../fakes/sample_image'
import type { Random } from './random'
import { EDITED_TYPES, summarizeRow, TEXT_FIELDS, type EditedType } from './reference_model'
import type { SimulatedPhone } from './simulated_phone'

export const TREATMENT_FIELDS = {
  start: '2027-01-14',
  end: '2027-01-15',
  times: ['08:00', '20:00']
}

const RECORD_TYPES = ['treatments', 'vaccines', 'vaccines', 'visits', 'visits', 'expenses'] as const
/** Phones choose among the first few rows of a type, so that their edits collide. */
const CONTESTED_ROW_COUNT = 6

export interface Step {
  phone: SimulatedPhone
  /** The primary owner's phone is the first. */
  phones: SimulatedPhone[]
  householdId: string
  random: Random
  /** Text that no other step writes. */
  uniqueText: string
}

async function pickRow<Type extends RecordType>({ phone, random }: Step, recordType: Type) {
  const rows = await phone.engine.replica.reader.readRecords(recordType)
  return random.pickItem(rows.slice(0, CONTESTED_ROW_COUNT))
}

async function createRecord(step: Step): Promise<void> {
  const { phone, random, householdId, uniqueText } = step
  const recordType = random.pickItem(RECORD_TYPES)!
  const sticker =
    recordType === 'vaccines' && random.rollPercent(50)
      ? await phone.engine.fileCache.addFile(householdId, 'jpg', SAMPLE_IMAGE.uri)
      : null
  const fields = {
    ...RECORD_DEFAULTS[recordType],
    ...(recordType === 'treatments' && TREATMENT_FIELDS),
    ...(sticker && { sticker_key: sticker.key }),
    pet_id: (await pickRow(step, 'pets'))!.id,
    [TEXT_FIELDS[recordType][0]]: uniqueText
  }
  await phone.engine.writer.createRecord(recordType, householdId, fields, sticker ? [sticker] : [])
}

/** Saves `changes`, and checks that the phone shows them and changed nothing else. */
async function saveChanges(
  { phone }: Step,
  recordType: EditedType,
  row: Row<EditedType>,
  changes: object
) {
  await phone.engine.writer.updateRecord(recordType, row, changes)
  const rows = await phone.engine.replica.reader.readRecords(recordType)
  const savedRow = rows.find(({ id }) => id === row.id)
  expect(savedRow).toMatchObject(summarizeRow(recordType, { ...row, ...changes }))
}

async function editRecord(step: Step): Promise<void> {
  const recordType = step.random.pickItem(EDITED_TYPES)!
  const field = step.random.pickItem(TEXT_FIELDS[recordType])!
  const row = await pickRow(step, recordType)
  if (row) await saveChanges(step, recordType, row, { [field]: step.uniqueText })
}

async function addAllergy(step: Step): Promise<void> {
  const pet = (await pickRow(step, 'pets'))!
  await saveChanges(step, 'pets', pet, { allergies: [...pet.allergies, step.uniqueText] })
}

async function archiveOrReactivatePet(step: Step): Promise<void> {
  const pet = (await pickRow(step, 'pets'))!
  await saveChanges(step, 'pets', pet, { active: step.random.rollPercent(75) })
}

async function deleteRecord(step: Step): Promise<void> {
  const recordType = step.random.pickItem(RECORD_TYPES)!
  const row = await pickRow(step, recordType)
  if (row) step.phone.undoDeletion = await step.phone.engine.writer.deleteRecord(recordType, row)
}

async function undoDeletion({ phone }: Step): Promise<void> {
  await phone.undoDeletion?.()
  phone.undoDeletion = null
}

async function resolveRejection({ phone, random }: Step): Promise<void> {
  const edit = random.pickItem(phone.listEdits().filter(({ rejection }) => rejection))
  if (!edit) return
  if (random.rollPercent(70)) await phone.engine.writer.retryEdit(edit)
  else await phone.engine.writer.discardEdit(edit)
}

/** Repeats a dose request until the server answers, as a user pressing Retry does. */
async function changeDose(
  phone: SimulatedPhone,
  path: '/doses/{id}/give' | '/doses/{id}/undo',
  dose: Dose,
  initialBody: Schemas['GiveDoseRequest'] | Schemas['UndoDoseRequest']
): Promise<void> {
  const headers = { 'Idempotency-Key': randomUUID() }
  let body = initialBody
  for (;;) {
    try {
      const row = await phone.api.request('post', path, { path: { id: dose.id }, headers, body })
      return await phone.engine.replica.storeRow('doses', row)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      if (error.body?.code === 'dose_interval_too_short') {
        body = { confirmed_given_at: error.body.details?.given_at }
      } else if (!isNetworkError(error)) return
    }
  }
}

async function giveDose(step: Step): Promise<void> {
  const dose = await pickRow(step, 'doses')
  if (dose) await changeDose(step.phone, '/doses/{id}/give', dose, {})
}

async function giveDoseOnAllPhones(step: Step): Promise<void> {
  const dose = await pickRow(step, 'doses')
  if (!dose) return
  await Promise.all(step.phones.map((phone) => changeDose(phone, '/doses/{id}/give', dose, {})))
}

async function undoDose(step: Step): Promise<void> {
  const dose = await pickRow(step, 'doses')
  if (!dose?.given_at) return
  await changeDose(step.phone, '/doses/{id}/undo', dose, { given_at: dose.given_at })
}

async function changeRole({ phones, random }: Step): Promise<void> {
  const [owner] = phones as [SimulatedPhone]
  const memberships = await owner.engine.replica.reader.readRecords('memberships')
  const { id } = random.pickItem(
    memberships.filter((row) => row.user_id !== owner.session.user.id)
  )!
  const role = random.pickItem<Membership['role']>(['owner', 'owner', 'recorder', 'viewer'])
  await owner.api
    .request('patch', '/memberships/{id}', { path: { id }, body: { role } })
    .catch((error) => expect(isNetworkError(error)).toBe(true))
}

const ACTION_WEIGHTS: [(step: Step) => Promise<void>, number][] = [
  [createRecord, 14],
  [editRecord, 24],
  [addAllergy, 2],
  [archiveOrReactivatePet, 3],
  [deleteRecord, 9],
  [undoDeletion, 7],
  [resolveRejection, 14],
  [giveDose, 8],
  [giveDoseOnAllPhones, 3],
  [undoDose, 12],
  [changeRole, 4]
]

/** What users do. An action is repeated as many times as its weight. */
export const USER_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array.from({ length: weight }, () => action)
)
