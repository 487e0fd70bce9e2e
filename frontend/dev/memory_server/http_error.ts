import type { Schemas } from '@/domain/records'

/** A route throws it to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError']
  ) {
    super(body.message)
  }
}

export function createNotFoundError(): HttpError {
  return new HttpError(404, { code: 'not_found', message: 'Not found.' })
}

export function createNotAuthenticatedError(): HttpError {
  return new HttpError(401, { code: 'not_authenticated', message: 'Sign in again.' })
}
