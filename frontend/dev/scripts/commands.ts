import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { once } from 'node:events'

import { BACKEND_DIRECTORY, FRONTEND_DIRECTORY } from './project_paths'

export interface Command {
  program: string
  args: string[]
  cwd: string
  /** Added to this process's environment. */
  env: Record<string, string>
}

export interface CommandResult {
  isSuccess: boolean
  /** Standard output and error; empty when they were inherited. */
  output: string
}

/** Splits `commandLine` at spaces and runs it in the server's virtual environment. */
export function createBackendCommand(commandLine: string, env: Command['env'] = {}): Command {
  return {
    program: 'poetry',
    args: ['run', ...commandLine.split(' ')],
    cwd: BACKEND_DIRECTORY,
    env: { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1', ...env }
  }
}

/** Splits `commandLine` at spaces and runs it with the app's installed packages. */
export function createFrontendCommand(commandLine: string, env: Command['env'] = {}): Command {
  return {
    program: 'npx',
    args: ['--no', '--', ...commandLine.split(' ')],
    cwd: FRONTEND_DIRECTORY,
    env: { EXPO_NO_TELEMETRY: '1', ...env }
  }
}

export function startCommand(command: Command, stdio: StdioOptions): ChildProcess {
  const env = { ...process.env, ...command.env }
  return spawn(command.program, command.args, { cwd: command.cwd, env, stdio })
}

/** Rejects only when the program cannot start. */
export async function runCommand(
  command: Command,
  outputMode: 'pipe' | 'inherit' = 'pipe'
): Promise<CommandResult> {
  const child = startCommand(command, ['ignore', outputMode, outputMode])
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text))
  }
  const [exitCode] = await once(child, 'close')
  return { isSuccess: exitCode === 0, output }
}

/** Returns the command's output, or rejects with it when the command fails. */
export async function runRequiredCommand(command: Command): Promise<string> {
  const { isSuccess, output } = await runCommand(command)
  if (!isSuccess) throw new Error(`${command.program} ${command.args.join(' ')} failed:\n${output}`)
  return output
}
