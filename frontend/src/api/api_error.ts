import type { Schemas } from '@/domain/records'

export type ErrorBody = Schemas['ApiError']

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    /** Null when the response did not come from the API, such as a proxy's error page. */
    readonly body: ErrorBody | null
  ) {
    super(`Request failed with status=${status} code=${body?.code}`)
    this.name = 'ApiError'
  }
}

export function createResponseError(status: number, data: unknown): ApiError {
  const isErrorBody = typeof data === 'object' && data !== null && 'code' in data
  return new ApiError(status, isErrorBody ? (data as ErrorBody) : null)
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? (error.body?.code ?? null) : null
}

export function isPlanRefusal(error: unknown): boolean {
  return getErrorCode(error) === 'plan_limit_reached'
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null
}
