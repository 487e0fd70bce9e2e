import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import type { Catalog } from '@/domain/records'

import { BACKEND_DIRECTORY } from '../scripts/project_paths'

const DATA_DIRECTORY = path.join(BACKEND_DIRECTORY, 'alpelo/catalog/data')

/** Reads the server's catalog files, each of which is one top-level key. */
export function loadCatalog(): Catalog {
  const entries = readdirSync(DATA_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.json'),
    JSON.parse(readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8'))
  ])
  return {
    ...Object.fromEntries(entries),
    launch_gift_ends_at: '2027-01-01T04:59:59Z',
    policy_version: 'memory-server'
  }
}
