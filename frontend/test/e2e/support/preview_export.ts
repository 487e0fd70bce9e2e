import { createHash } from 'node:crypto'
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { createFrontendCommand, runRequiredCommand } from '../../../dev/scripts/commands'
import { FRONTEND_DIRECTORY, REPOSITORY_DIRECTORY } from '../../../dev/scripts/project_paths'

/** Relative, so that one export works behind every phone's proxy. */
export const API_PATH = '/api'
export const PREVIEW_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dev/preview/dist')

function listFiles(directory: string, isRecursive: boolean): string[] {
  const options = { recursive: isRecursive, withFileTypes: true } as const
  return readdirSync(path.join(FRONTEND_DIRECTORY, directory), options)
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
}

function computeSourceFingerprint(): string {
  const files = [
    path.join(REPOSITORY_DIRECTORY, 'package-lock.json'),
    ...['src', 'dev/fakes'].flatMap((directory) => listFiles(directory, true)),
    ...listFiles('dev/preview', false)
  ]
  const stamps = files.map((file) => `${file}:${statSync(file).mtimeMs}`)
  return createHash('sha1').update(stamps.join()).digest('hex')
}

/** Playwright's global setup. Exports the preview unless its sources are unchanged. */
export default async function exportPreview(): Promise<void> {
  const markerPath = path.join(PREVIEW_DIRECTORY, `${computeSourceFingerprint()}.fingerprint`)
  if (existsSync(markerPath)) return
  console.log('Exporting the preview')
  const env = { EXPO_PUBLIC_API_URL: API_PATH }
  const command = createFrontendCommand('expo export --platform web --no-minify', env)
  await runRequiredCommand({ ...command, cwd: path.dirname(PREVIEW_DIRECTORY) })
  writeFileSync(markerPath, '')
}
