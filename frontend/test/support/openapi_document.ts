import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import Ajv from 'ajv'
import addFormats from 'ajv-formats'
import { parse } from 'yaml'

import { BACKEND_DIRECTORY } from '../../dev/scripts/project_paths'

interface Schema {
  $ref?: string
  type?: string
  format?: string
  enum?: unknown[]
  allOf?: Schema[]
  required?: string[]
  properties?: Record<string, Schema>
  items?: Schema
}

interface Content {
  content?: Record<string, { schema: Schema }>
}

export interface Operation {
  requestBody?: Content
  responses: Record<string, Content>
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>
  components: { schemas: Record<string, Schema> }
}

const SAMPLES_BY_FORMAT: Record<string, unknown> = {
  date: '2025-01-10',
  'date-time': '2025-01-10T13:00:00Z',
  decimal: '1.5',
  email: 'camila@example.com',
  integer: 1,
  boolean: false,
  string: 'text'
}

/** ajv accepts OpenAPI 3.0's `nullable` only beside `type`, and then still applies `enum`. */
function convertNullable(_key: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('nullable' in value)) return value
  const { nullable: _nullable, ...schema } = value
  return { anyOf: [schema, { type: 'null' }] }
}

const documentText = readFileSync(path.join(BACKEND_DIRECTORY, 'openapi.yaml'), 'utf8')
const document = parse(documentText) as OpenApiDocument
const ajv = addFormats(new Ajv({ strict: false, logger: false }))
  .addFormat('time', /^\d\d:\d\d(:\d\d)?$/)
  .addSchema(parse(documentText, convertNullable), 'openapi')

export function findOperation(method: string, routePath: string): Operation | undefined {
  return document.paths[routePath]?.[method]
}

export function listDocumentedPaths(): string[] {
  return Object.keys(document.paths)
}

/** Returns how a JSON answer differs from its schema; empty when it matches. */
export function listSchemaErrors(method: string, routePath: string, status: number, body: unknown) {
  const responseKey = status < 400 ? String(status) : 'default'
  const segments = [routePath, method, 'responses', responseKey, 'content', 'application/json']
  const pointer = segments.map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
  const validate = ajv.compile({ $ref: `openapi#/paths/${pointer.join('/')}/schema` })
  return validate(body) ? [] : validate.errors
}

/** Builds a value with only the required properties. `knownValues` supplies some by name. */
export function buildSample(schema: Schema, knownValues: Record<string, unknown>): unknown {
  const parent = document.components.schemas[path.basename(schema.$ref ?? '')] ?? schema.allOf?.[0]
  if (parent) return buildSample(parent, knownValues)
  if (schema.enum) return schema.enum[0]
  if (schema.items) return [buildSample(schema.items, knownValues)]
  if (schema.format === 'uuid') return randomUUID()
  if (!schema.properties) {
    return SAMPLES_BY_FORMAT[schema.format ?? ''] ?? SAMPLES_BY_FORMAT[schema.type ?? '']
  }
  const entries = Object.entries(schema.properties)
    .filter(([name]) => schema.required?.includes(name))
    .map(([name, property]) => [name, knownValues[name] ?? buildSample(property, knownValues)])
  return Object.fromEntries(entries)
}
