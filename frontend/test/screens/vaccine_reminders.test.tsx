import { screen, waitFor } from '@testing-library/react-native'

import {
  createMockedNotifeeScheduler,
  listTriggers,
  pressInForeground
} from '../platform/mocks/notifee'
import { renderApp } from '../support/render_app'
import { buildPet, buildVaccine, SAMPLE_PET_ID } from '../support/row_builders'

const rows = {
  pets: [buildPet({ id: SAMPLE_PET_ID })],
  vaccines: [
    buildVaccine({ schedule_code: 'rabies', given_on: '2026-01-14', suggested_next: '2027-01-14' })
  ]
}
const MORNING_OF_DUE_DAY = '2027-01-14T07:00:00-05:00'

async function renderWithNotifee() {
  const app = await renderApp({
    rows,
    now: MORNING_OF_DUE_DAY,
    prepare: ({ device }) =>
      Object.assign(device, { notifications: createMockedNotifeeScheduler() })
  })
  await waitFor(() => expect(listTriggers()).toHaveLength(1))
  return app
}

test('acceptance 5: notifee gets a 09:00 trigger for a vaccine due today, which is red the next day', async () => {
  const { restart } = await renderWithNotifee()
  expect(listTriggers()).toMatchObject([
    {
      notification: { title: 'Toby: Rabies vaccine is due today' },
      trigger: { timestamp: Date.parse('2027-01-14T09:00:00-05:00') }
    }
  ])

  jest.setSystemTime(new Date('2027-01-15T07:00:00-05:00'))
  await restart()

  expect(await screen.findByText('Overdue since Jan 14, 2027')).toHaveStyle({ color: '#BF1737' })
})

test('tapping the notification opens its vaccine', async () => {
  await renderWithNotifee()

  pressInForeground(listTriggers()[0]!.notification)

  expect(await screen.findByRole('button', { name: 'Log the next dose' })).toBeOnTheScreen()
})

test('denied notifications show a banner that opens the system settings', async () => {
  const { user, device } = await renderApp({ rows, script: { notificationPermission: 'denied' } })

  await user.press(await screen.findByRole('button', { name: 'Open settings' }))

  expect(device.calls.openedSettings).toHaveLength(1)
})

test('denied exact alarms show a banner that explains the delay', async () => {
  await renderApp({ rows, now: MORNING_OF_DUE_DAY, script: { canScheduleExactly: false } })

  expect(await screen.findByText('Reminders may arrive late')).toBeOnTheScreen()
})

test('archiving a pet cancels its reminders', async () => {
  const { server } = await renderWithNotifee()

  server.records.updateRow('pets', SAMPLE_PET_ID, { active: false })

  await waitFor(() => expect(listTriggers()).toEqual([]))
})
