import type { AccountRuntime } from './account_runtime'
import type { AppRuntime } from './app_runtime'

/** Deletes the account on the server, then erases it from this phone. */
export async function deleteAccount(runtime: AppRuntime, account: AccountRuntime): Promise<void> {
  // An open socket would report the deletion as an expired session, which keeps the local data.
  account.scheduler.pause()
  try {
    await runtime.api.request('delete', '/me')
  } catch (error) {
    account.scheduler.start()
    throw error
  }
  await runtime.eraseAccount(account)
}
