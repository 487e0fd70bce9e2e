import { once } from 'node:events'
import { createServer } from 'node:net'

import { createBackendCommand, runCommand } from './commands'

/** Rejects with the cause and its remedy when the server cannot run on this machine. */
export async function checkServerPrerequisites(): Promise<void> {
  const command = createBackendCommand('python -m dev.prerequisites')
  const { isSuccess, output } = await runCommand(command).catch(() => {
    throw new Error('Poetry is not on PATH. Install Poetry 2, then run: poetry -C backend install')
  })
  const missingModule = /ModuleNotFoundError: (.*)/.exec(output)
  if (missingModule) {
    throw new Error(
      `The server's Python packages are missing (${missingModule[1]}). Run: poetry -C backend install`
    )
  }
  if (!isSuccess) throw new Error(output.trim())
}

/** Returns the port in the environment variable `variableName`. Rejects when it is in use. */
export async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort)
  const server = createServer()
  await once(server.listen(port), 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on port ${port}. Set ${variableName}.\n  ${error.message}`)
  })
  await once(server.close(), 'close')
  return port
}
