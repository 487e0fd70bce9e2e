import type { ErrorBody } from '@/api/api_error'

export function describeRejection(rejection: ErrorBody): string {
  return [...new Set([rejection.message, ...Object.values(rejection.fields ?? {})])].join(' ')
}
