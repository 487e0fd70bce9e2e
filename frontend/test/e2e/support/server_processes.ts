import { once } from 'node:events'
import { mkdirSync, openSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'

import { expect } from '@playwright/test'

import {
  createBackendCommand,
  runRequiredCommand,
  startCommand
} from '../../../dev/scripts/commands'
import { CACHE_DIRECTORY } from '../../../dev/scripts/project_paths'

const FIRST_PORT = Number(process.env.E2E_PORT ?? 8900)
const STARTUP_TIMEOUT_MS = 90_000

export interface ServerProcesses {
  url: string
  /** Returns what the API and the worker have logged since the previous call. */
  readNewLog(): string
  stop(): Promise<void>
}

/** Starts uvicorn and a Celery worker on a new database, all private to `workerIndex`. */
export async function startServerProcesses(workerIndex: number): Promise<ServerProcesses> {
  const port = FIRST_PORT + workerIndex
  const url = `http://127.0.0.1:${port}`
  const directory = path.join(CACHE_DIRECTORY, `e2e/${port}`)
  const logPath = path.join(directory, 'server.log')
  rmSync(directory, { recursive: true, force: true })
  mkdirSync(directory, { recursive: true })
  const env = {
    DJANGO_SETTINGS_MODULE: 'dev.e2e.settings',
    E2E_WORKER_INDEX: String(workerIndex),
    MEDIA_ROOT: path.join(directory, 'media'),
    PUBLIC_URL: url
  }

  await runRequiredCommand(createBackendCommand('python manage.py prepare_database --fresh', env))
  const logDescriptor = openSync(logPath, 'a')
  const children = [
    `uvicorn config.asgi:application --port ${port} --no-access-log --lifespan off`,
    'celery --quiet -A config worker --pool solo --without-gossip --without-mingle --without-heartbeat'
  ].map((commandLine) =>
    startCommand(createBackendCommand(commandLine, env), ['ignore', logDescriptor, logDescriptor])
  )
  const exits = children.map((child) => once(child, 'exit'))
  // The servers hold nothing worth a graceful shutdown.
  const killChildren = () => children.forEach((child) => child.kill('SIGKILL'))
  process.once('exit', killChildren)

  const readLog = () => readFileSync(logPath, 'utf8')
  const hasExited = () => children.some((child) => child.exitCode !== null)
  await expect
    .poll(() => hasExited() || readLog().includes('Uvicorn running on'), {
      message: `The server starts; its log is ${logPath}`,
      intervals: [100],
      timeout: STARTUP_TIMEOUT_MS
    })
    .toBe(true)
  if (hasExited()) throw new Error(`The server on port ${port} exited:\n${readLog()}`)

  let readLength = readLog().length
  return {
    url,
    readNewLog() {
      const text = readLog().slice(readLength)
      readLength += text.length
      return text
    },
    async stop() {
      killChildren()
      await Promise.all(exits)
    }
  }
}
