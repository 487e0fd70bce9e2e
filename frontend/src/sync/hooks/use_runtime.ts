import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { ApiClient } from '@/api/api_client'

import type { AppRuntime, RuntimeState } from '../session/app_runtime'

export const RuntimeContext = createContext<AppRuntime | null>(null)

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext)
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider')
  return runtime
}

export function useRuntimeState<Value>(select: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().state, select)
}

export function useApi(): ApiClient {
  return useRuntime().api
}

export function useIsOffline(): boolean {
  return useRuntimeState((state) => state.isOffline)
}
