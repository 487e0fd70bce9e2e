import type { ReactNode } from 'react'

import { isNetworkError } from '@/api/api_error'
import type { LoadState } from '@/sync/hooks/use_records'

import { ErrorState } from '../components/error_state'
import { SkeletonList } from '../components/skeleton_list'
import { describeError } from './describe_error'

interface LoadBoundaryProps {
  state: LoadState
  children?: ReactNode
}

/** Shows a skeleton while `state` is loading, its error with a retry, and otherwise `children`. */
export function LoadBoundary({ state, children }: LoadBoundaryProps): ReactNode {
  const { error, retry } = state
  if (error) {
    return (
      <ErrorState
        message={describeError(error)}
        onRetry={retry}
        isOffline={isNetworkError(error)}
      />
    )
  }
  return state.isLoading ? <SkeletonList /> : children
}
