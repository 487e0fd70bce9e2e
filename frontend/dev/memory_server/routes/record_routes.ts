import type { Pet, RecordType, Row, Schemas } from '@/domain/records'

import { createNotFoundError } from '../http_error'
import { getCollectionPath, RECORD_TYPES } from '../record_defaults'
import { defineRoute, type Route, type RouteRequest, type ServerState } from '../route'

const TYPES_WITHOUT_COLLECTION: RecordType[] = ['households', 'memberships', 'doses', 'stamps']

function applyListChanges(pet: Pet, body: Schemas['PatchedPetRequest']): Partial<Pet> {
  const { allergies_added, allergies_removed, conditions_added, conditions_removed, ...rest } = body
  const mergeList = (list: string[], added: string[] = [], removed: string[] = []): string[] => [
    ...new Set([...list.filter((item) => !removed.includes(item)), ...added])
  ]
  return {
    allergies: mergeList(pet.allergies, allergies_added, allergies_removed),
    conditions: mergeList(pet.conditions, conditions_added, conditions_removed),
    ...rest
  }
}

export function createRecord<Type extends RecordType>(
  recordType: Type,
  { body, getUser }: RouteRequest,
  { records }: ServerState
): Row<Type> {
  const fields = body as Partial<Row<Type>> & { id: string; pet_id?: string }
  const parent = fields.pet_id && {
    household_id: records.getRow('pets', fields.pet_id).household_id
  }
  return (
    records.findRow(recordType, fields.id) ??
    records.putRow(recordType, { ...fields, ...parent, created_by: getUser().id })
  )
}

function buildUpdateRoute(
  recordType: RecordType,
  method: Route['method'],
  pathSuffix: string,
  getChanges: (body: unknown) => Partial<Row>
): Route {
  return {
    method,
    path: `${getCollectionPath(recordType)}/{id}${pathSuffix}`,
    handle: ({ params, body }, { records }) =>
      records.updateRow(recordType, params.id, getChanges(body))
  }
}

const buildCreateRoute = (recordType: RecordType): Route => ({
  method: 'post',
  path: getCollectionPath(recordType),
  status: 201,
  handle: (request, state) => createRecord(recordType, request, state)
})

const buildPatchRoute = (recordType: RecordType): Route =>
  buildUpdateRoute(recordType, 'patch', '', (body) => body as Partial<Row>)

const buildDeleteRoute = (recordType: RecordType): Route =>
  buildUpdateRoute(recordType, 'delete', '', () => ({ deleted_at: new Date().toISOString() }))

function buildCollectionRoutes(recordType: RecordType): Route[] {
  return [
    buildCreateRoute(recordType),
    buildPatchRoute(recordType),
    buildDeleteRoute(recordType),
    buildUpdateRoute(recordType, 'post', '/restore', () => ({ deleted_at: null }))
  ]
}

export const recordRoutes: Route[] = [
  defineRoute('get', '/catalog', (_request, { catalog }) => catalog),

  defineRoute('get', '/sync', ({ query, getUser }, { records }) => {
    const { household_id: householdId = '', since = '0' } = query
    if (!records.listHouseholdIds(getUser().id).includes(householdId)) throw createNotFoundError()
    const changes = records.listChanges(householdId, Number(since))
    return { cursor: String(records.version), has_more: false, reset_reason: null, changes }
  }),

  defineRoute(
    'post',
    '/households',
    ({ body, getUser }, { records }) => {
      const { id: user_id, display_name } = getUser()
      const household = records.putRow('households', { ...body, owner_id: user_id })
      records.putRow('memberships', { household_id: household.id, user_id, display_name })
      return household
    },
    201
  ),

  defineRoute('patch', '/pets/{id}', ({ params, body }, { records }) =>
    records.updateRow('pets', params.id, applyListChanges(records.getRow('pets', params.id), body))
  ),

  buildPatchRoute('households'),
  buildPatchRoute('memberships'),
  buildCreateRoute('stamps'),
  buildPatchRoute('stamps'),
  buildDeleteRoute('memberships'),
  ...RECORD_TYPES.filter((type) => !TYPES_WITHOUT_COLLECTION.includes(type)).flatMap(
    buildCollectionRoutes
  )
]
