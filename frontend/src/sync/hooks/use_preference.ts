import { useCallback } from 'react'
import { useStore } from 'zustand'

import type { Preference, PreferenceStore } from '../storage/preference_store'
import { useAccount } from './use_account'
import { useRuntime } from './use_runtime'

type PreferenceState<Value> = [Value, (value: Value) => Promise<void>]

/** Reads a preference that is erased on sign-out. */
export function useAccountPreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  return usePreference(useAccount().preferences, preference)
}

/** Reads a preference that exists before sign-in and outlives it. */
export function useDevicePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  return usePreference(useRuntime().preferences, preference)
}

function usePreference<Value>(
  store: PreferenceStore,
  preference: Preference<Value>
): PreferenceState<Value> {
  const value = useStore(store.values, () => store.getValue(preference))
  const setValue = useCallback(
    (newValue: Value) => store.setValue(preference, newValue),
    [store, preference]
  )
  return [value, setValue]
}
