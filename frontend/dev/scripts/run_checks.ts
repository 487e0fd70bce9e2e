import { availableParallelism } from 'node:os'

import { Semaphore } from 'async-mutex'

import { createBackendCommand, createFrontendCommand, runCommand, type Command } from './commands'
import { checkServerPrerequisites } from './prerequisites'
import { REPOSITORY_DIRECTORY } from './project_paths'
import { runScript } from './run_script'

interface Check {
  name: string
  group: string
  command: Command
  /** A suite uses every core and shows its output live. The other checks use one core each. */
  isSuite?: boolean
}

interface CheckResult {
  name: string
  isSuccess: boolean
  seconds: number
}

const CORE_COUNT = availableParallelism()

const CHECKS: Check[] = [
  { name: 'mypy', group: 'types', command: createBackendCommand('mypy alpelo config dev') },
  { name: 'tsc', group: 'types', command: createFrontendCommand('tsc') },
  { name: 'ESLint', group: 'lint', command: createFrontendCommand('eslint --max-warnings 0') },
  {
    name: 'Prettier',
    group: 'lint',
    command: { ...createFrontendCommand('prettier --check .'), cwd: REPOSITORY_DIRECTORY }
  },
  { name: 'Ruff', group: 'lint', command: createBackendCommand('ruff check') },
  { name: 'Ruff format', group: 'lint', command: createBackendCommand('ruff format --check') },
  { name: 'import-linter', group: 'lint', command: createBackendCommand('lint-imports') },
  {
    name: 'Missing migrations',
    group: 'generated',
    command: createBackendCommand('python manage.py makemigrations --check --dry-run')
  },
  {
    name: 'OpenAPI file and API types',
    group: 'generated',
    command: createFrontendCommand('tsx dev/scripts/generate_api.ts --check')
  },
  {
    name: 'Server tests',
    group: 'server',
    command: createBackendCommand(`pytest --quiet --numprocesses ${Math.min(CORE_COUNT, 4)}`),
    isSuite: true
  },
  {
    name: 'App tests',
    group: 'app',
    command: createFrontendCommand(`jest --maxWorkers ${CORE_COUNT}`),
    isSuite: true
  },
  {
    name: 'iOS and Android bundles',
    group: 'bundles',
    command: createFrontendCommand('tsx dev/scripts/check_phone_bundles.ts'),
    isSuite: true
  },
  {
    name: 'End-to-end tests',
    group: 'e2e',
    command: createFrontendCommand('playwright test'),
    isSuite: true
  }
]

const GROUPS = [...new Set(CHECKS.map((check) => check.group))]
const GROUPS_WITH_SERVICES = ['generated', 'server', 'e2e']

const countSecondsSince = (startMs: number): number => Math.round((Date.now() - startMs) / 1000)

function formatResult({ name, isSuccess, seconds }: CheckResult): string {
  return `${isSuccess ? 'ok    ' : 'FAILED'}  ${name.padEnd(28)}${String(seconds).padStart(4)} s`
}

async function runCheck({ name, command, isSuite }: Check): Promise<CheckResult> {
  const startMs = Date.now()
  if (isSuite) console.log(`\n${name}`)
  const { isSuccess, output } = await runCommand(command, isSuite ? 'inherit' : 'pipe')
  const result = { name, isSuccess, seconds: countSecondsSince(startMs) }
  console.log(formatResult(result))
  if (!isSuccess) console.log(output)
  return result
}

/** Runs the groups named on the command line, or all. A failed check does not stop the others. */
runScript(async () => {
  const startMs = Date.now()
  const groups = process.argv.length > 2 ? process.argv.slice(2) : GROUPS
  const unknownGroup = groups.find((group) => !GROUPS.includes(group))
  if (unknownGroup) throw new Error(`"${unknownGroup}" is not one of: ${GROUPS.join(', ')}`)
  if (groups.some((group) => GROUPS_WITH_SERVICES.includes(group))) await checkServerPrerequisites()

  const checks = CHECKS.filter((check) => groups.includes(check.group))
  const cores = new Semaphore(CORE_COUNT)
  const results = await Promise.all(
    checks
      .filter((check) => !check.isSuite)
      .map((check) => cores.runExclusive(() => runCheck(check)))
  )
  for (const suite of checks.filter((check) => check.isSuite)) results.push(await runCheck(suite))

  const failureCount = results.filter((result) => !result.isSuccess).length
  console.log(`\nSummary (${countSecondsSince(startMs)} s on ${CORE_COUNT} cores)`)
  results.forEach((result) => console.log(formatResult(result)))
  console.log(`checks: ${results.length - failureCount} passed, ${failureCount} failed`)
  process.exitCode = failureCount > 0 ? 1 : 0
})
