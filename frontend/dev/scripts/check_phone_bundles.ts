import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { createFrontendCommand, runRequiredCommand } from './commands'
import { FRONTEND_DIRECTORY } from './project_paths'
import { runScript } from './run_script'

const OUTPUT_DIRECTORY = 'dist'
const PLATFORMS = ['ios', 'android']

function checkBundle(platform: string): void {
  const directory = path.join(FRONTEND_DIRECTORY, OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'))
  if (!mapName) throw new Error(`${directory} has no source map`)
  const mapPath = path.join(directory, mapName)
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }

  // Metro names each source by its path from the repository root.
  if (!sources.includes('/frontend/index.ts')) {
    throw new Error(`The sources in ${mapPath} do not include /frontend/index.ts`)
  }
  const forbiddenSources = sources.filter((source) => /^\/frontend\/(dev|test)\//.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`)
  }
  const megabytes = (statSync(mapPath.replace(/\.map$/, '')).size / 1e6).toFixed(2)
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or test/`)
}

runScript(async () => {
  const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ')
  await runRequiredCommand(
    createFrontendCommand(
      `expo export ${platformFlags} --source-maps --output-dir ${OUTPUT_DIRECTORY}`
    )
  )
  PLATFORMS.forEach(checkBundle)
})
