import { act, renderHook } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { useNow, useToday } from '@/presentation/components/use_now'

describe('the shared ticker', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T23:59:30-05:00') }))
  afterEach(() => jest.useRealTimers())

  it('advances at the start of the next minute', () => {
    const { result } = renderHook(useNow)
    act(() => jest.advanceTimersByTime(30_000))
    expect(result.current).toEqual(new Date('2027-01-11T00:00:00-05:00'))
  })

  it('reads the day again when the app returns to the foreground', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener')
    const { result } = renderHook(useToday)
    jest.setSystemTime(new Date('2027-01-15T08:00:00-05:00'))
    act(() => addEventListener.mock.lastCall?.[1]('active'))
    expect(result.current).toBe('2027-01-15')
  })
})
