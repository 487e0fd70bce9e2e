import { ApiError } from '@/api/api_error'
import { i18n } from '@/i18n/i18n'
import { StorageError } from '@/platform/storage_error'

/** Returns what to tell the user about `error`. The server's messages are already translated. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return i18n.t('sync:errors.storageFull')
  if (!(error instanceof ApiError)) return i18n.t('common:states.unexpectedError')
  if (error.status === null) return i18n.t('sync:errors.needsConnection')
  return error.body?.message ?? i18n.t('sync:errors.serverUnavailable')
}

/** Returns the server's message for each field that it refused. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return (error instanceof ApiError && error.body?.fields) || {}
}
