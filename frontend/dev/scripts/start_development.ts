import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'

import { concurrently, type CloseEvent } from 'concurrently'

import {
  createBackendCommand,
  createFrontendCommand,
  runRequiredCommand,
  type Command
} from './commands'
import { checkServerPrerequisites, getFreePort } from './prerequisites'
import { runScript } from './run_script'

type CommandsByName = Record<string, Command>

/** Returns the address at which a phone on the same network reaches this machine. */
function getNetworkHost(): string {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)
  return process.env.DEV_HOST ?? networkAddress?.address ?? 'localhost'
}

/** Migrates and seeds the database, and returns the commands that run the Django server. */
async function prepareDjangoServer(host: string, port: number): Promise<CommandsByName> {
  const env = { PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${host}:${port}` }
  const createCommand = (commandLine: string): Command => createBackendCommand(commandLine, env)

  await checkServerPrerequisites()
  console.log('Preparing the database')
  console.log(await runRequiredCommand(createCommand('python manage.py prepare_database')))
  const logins = await runRequiredCommand(createCommand('python manage.py seed_demo'))
  console.log(`Demo logins (the sign-in code is printed in this terminal)\n${logins}`)

  return {
    api: createCommand(
      `uvicorn config.asgi:application --host 0.0.0.0 --port ${port} --lifespan off ` +
        '--no-access-log --timeout-graceful-shutdown 2 ' +
        '--reload --reload-dir alpelo --reload-dir config --reload-dir dev'
    ),
    worker: createCommand('celery --quiet -A config worker --pool solo'),
    scheduler: createCommand('celery --quiet -A config beat')
  }
}

/** Runs until Ctrl-C or until one command exits, and then stops the others. */
async function runTogether(commands: CommandsByName): Promise<void> {
  const definitions = Object.entries(commands).map(([name, { program, args, cwd, env }]) => ({
    name,
    command: [program, ...args].join(' '),
    cwd,
    env
  }))
  const { result } = concurrently(definitions, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto']
  })
  await result.catch(([firstExit]: CloseEvent[]) => {
    throw new Error(`Stopped because "${firstExit?.command.name}" exited.`)
  })
}

runScript(async () => {
  const { values } = parseArgs({ options: { memory: { type: 'boolean' } } })
  const host = getNetworkHost()
  const apiPort = await getFreePort('API_PORT', 8000)
  const metroPort = await getFreePort('METRO_PORT', 8081)
  const previewPort = await getFreePort('PREVIEW_PORT', 8082)

  const serverCommands = values.memory
    ? { api: createFrontendCommand('tsx dev/memory_server/main.ts', { API_PORT: `${apiPort}` }) }
    : await prepareDjangoServer(host, apiPort)

  console.log(`Browser preview  http://localhost:${previewPort}`)
  console.log(`Phone            http://${host}:${metroPort} (open it in the development build)`)
  console.log(`API              http://${host}:${apiPort}`)
  console.log('Press Ctrl-C to stop everything.\n')

  await runTogether({
    ...serverCommands,
    phone: createFrontendCommand(`expo start --dev-client --port ${metroPort}`, {
      EXPO_PUBLIC_API_PORT: `${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host
    }),
    preview: createFrontendCommand(`expo start dev/preview --web --port ${previewPort}`, {
      EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
      BROWSER: 'none'
    })
  })
})
