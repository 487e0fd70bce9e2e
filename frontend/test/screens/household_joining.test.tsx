import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { addInvite } from '../../dev/memory_server/routes/household_routes'
import { farmRows, findSwitcher, openApp, type AppOptions } from '../support/household_app'

const TOKEN = '0123456789abcdef0123456789abcdef'
const INVITE_URL = `https://api.alpelo.example/invite/${TOKEN}`

const invitedToFarm: AppOptions = {
  rows: farmRows,
  prepare: ({ server }) => addInvite(server, { household_id: 'farm', created_by: 'julian' }, TOKEN)
}

describe('household set-up', () => {
  it('retries a failed creation with the same id', async () => {
    const { press, server } = await openApp({ household: null })
    const failure = { code: 'server_error', message: 'Try again.' }
    const allowRequests = server.refuseRequests('post', '/households', 500, failure)
    await press('Create a household')
    fireEvent.changeText(await screen.findByLabelText('Household name'), ' Casa Gómez ')
    await press('Create household')
    await screen.findByText('Try again.')

    allowRequests()
    await press('Create household')

    await findSwitcher('Casa Gómez')
    const expected = {
      id: server.records.listRows('households')[0]!.id,
      name: 'Casa Gómez',
      country: 'CO',
      time_zone: 'America/Bogota'
    }
    expect(server.listRequestBodies('post', '/households')).toEqual([expected, expected])
  })

  it('says when pasted text has no link', async () => {
    const { press, t } = await openApp({ household: null })
    await press('Join a household')
    fireEvent.changeText(await screen.findByLabelText('Invitation link'), INVITE_URL.slice(0, -4))
    await press('Continue')

    expect(await screen.findByText(t('household:join.noLink'))).toBeOnTheScreen()
  })

  it('joins by QR code, after refusing another code', async () => {
    const { press, t } = await openApp({ ...invitedToFarm, household: null })
    await press('Join a household')
    await press('Scan the QR code')
    fireEvent.changeText(await screen.findByTestId('qr-scanner-input'), 'https://example.com/menu')
    await screen.findByText(t('household:scanner.notAnInvite'))

    fireEvent.changeText(screen.getByTestId('qr-scanner-input'), INVITE_URL)
    await press('Join')

    expect(await findSwitcher('La Finca')).toBeOnTheScreen()
  })
})

describe('an invite link', () => {
  it('opens the joined household for someone who already has one', async () => {
    const { press } = await openApp({ ...invitedToFarm, initialUrl: INVITE_URL })
    await press('Join')

    expect(await findSwitcher('La Finca')).toBeOnTheScreen()
  })

  it.each([
    [410, 'invite_expired', 'Invitation expired'],
    [403, 'plan_limit_reached', 'No room left']
  ])('shows %s %s when it arrives only on accepting', async (status, code, title) => {
    const { press, server } = await openApp({ ...invitedToFarm, initialUrl: INVITE_URL })
    await screen.findByText('La Finca')
    for (const path of ['/invites/accept', '/invites/preview']) {
      server.refuseRequests('post', path, status, { code, message: 'Refused.' })
    }
    await press('Join')

    expect(await screen.findByText(title)).toBeOnTheScreen()
  })

  it('is forgotten once its page is closed', async () => {
    const { press, device } = await openApp({ ...invitedToFarm, initialUrl: INVITE_URL })
    await screen.findByText('La Finca')
    await press('Close')

    await waitFor(async () =>
      expect(await device.storage.getItem('v1/preferences')).not.toMatch(TOKEN)
    )
  })
})
