import { useRef, useState } from 'react'

import { useSnackbar } from '../components/use_snackbar'
import { describeError } from './describe_error'

interface Action<Arguments extends unknown[]> {
  run(...values: Arguments): void
  isRunning: boolean
}

/** Wraps a button's asynchronous work: a second tap is ignored, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => Promise<unknown>
): Action<Arguments> {
  const showSnackbar = useSnackbar()
  const [isRunning, setIsRunning] = useState(false)
  const isRunningRef = useRef(false)

  async function run(...values: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await perform(...values)
    } catch (error) {
      showSnackbar({ message: describeError(error) })
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { run: (...values) => void run(...values), isRunning }
}
