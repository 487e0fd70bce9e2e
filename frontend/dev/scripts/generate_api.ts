import { mkdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { createBackendCommand, createFrontendCommand, runRequiredCommand } from './commands'
import { REPOSITORY_DIRECTORY } from './project_paths'
import { runScript } from './run_script'

const OPENAPI_PATH = 'backend/openapi.yaml'
const TYPES_PATH = 'frontend/src/api/schema.d.ts'
const CHECK_DIRECTORY = '.cache/api'

/** Writes both files under `outputDirectory`, which is relative to the repository. */
async function generateFiles(outputDirectory: string): Promise<void> {
  const openapiPath = path.join('..', outputDirectory, OPENAPI_PATH)
  const typesPath = path.join('..', outputDirectory, TYPES_PATH)
  mkdirSync(path.join(REPOSITORY_DIRECTORY, outputDirectory, 'backend'), { recursive: true })
  await runRequiredCommand(
    createBackendCommand(
      `python manage.py spectacular --fail-on-warn --validate --file ${openapiPath}`
    )
  )
  await runRequiredCommand(
    createFrontendCommand(
      `openapi-typescript ${openapiPath} --default-non-nullable=false --output ${typesPath}`
    )
  )
}

function readRepositoryFile(...segments: string[]): string {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, ...segments), 'utf8')
}

runScript(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } })
  if (!values.check) return generateFiles('.')

  await generateFiles(CHECK_DIRECTORY)
  const stalePaths = [OPENAPI_PATH, TYPES_PATH].filter(
    (filePath) => readRepositoryFile(filePath) !== readRepositoryFile(CHECK_DIRECTORY, filePath)
  )
  if (stalePaths.length > 0) {
    throw new Error(`Stale: ${stalePaths.join(', ')}. Run: npm run generate:api`)
  }
})
