/** Runs a script's `main`. A rejection prints its message, without a stack, and exits with 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  })
}
