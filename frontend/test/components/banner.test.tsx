import { render } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'

import { Banner } from '@/presentation/components/banner'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)

beforeEach(() => announce.mockClear())

test('an error is announced on iOS, and left to aria-live on Android', () => {
  render(<Banner tone="danger" title="Not saved" message="Storage is full." />)

  const announcements = announce.mock.calls.map(([text]) => text)
  expect(announcements).toEqual(Platform.OS === 'ios' ? ['Not saved. Storage is full.'] : [])
})

test('a notice is not announced', () => {
  render(<Banner message="Reminders are off." />)

  expect(announce).not.toHaveBeenCalled()
})
