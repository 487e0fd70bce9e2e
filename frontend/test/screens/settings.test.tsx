import { screen, waitFor } from '@testing-library/react-native'
import { strFromU8, strToU8, unzipSync } from 'fflate'

import { acquireRuntime, releaseRuntime } from '@/app/shared_runtime'
import { getAccountDirectory } from '@/sync/cache/file_cache'

import { renderApp } from '../support/render_app'
import { buildDocument, buildPet, buildVaccine, SAMPLE_HOUSEHOLD_ID } from '../support/row_builders'

type RenderOptions = Parameters<typeof renderApp>[0]

async function openSettings(options?: RenderOptions) {
  const app = await renderApp(options)
  async function press(text: string): Promise<void> {
    await app.user.press(await screen.findByText(text))
  }
  await press(app.t('common:tabs.settings'))
  await screen.findByText(app.account.email)
  return { ...app, press }
}

describe('preferences', () => {
  test('a new display name is saved and shown', async () => {
    const { press, user, t, account } = await openSettings()
    await press(account.email)

    await user.paste(await screen.findByDisplayValue(account.display_name), ' Cami ')
    await press(t('common:actions.save'))

    expect(await screen.findByText('Cami')).toBeOnTheScreen()
  })

  test('choosing Spanish translates the app', async () => {
    const { press, t } = await openSettings()

    await press(t('settings:language.title'))
    await press('Español')

    expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen()
  })

  test('an owner on a paid plan can turn off the Monday summary', async () => {
    const { press, t, server } = await openSettings({ plan: 'standard' })

    await press(t('settings:weeklySummary.title'))

    await screen.findByRole('switch', { checked: false })
    expect(server.listRequestBodies('patch', '/me')).toEqual([{ is_weekly_summary_enabled: false }])
  })

  test('a viewer is not offered the Monday summary', async () => {
    const { t } = await openSettings({ plan: 'standard', role: 'viewer' })

    expect(screen.queryByText(t('settings:weeklySummary.title'))).toBeNull()
  })

  test('the privacy policy opens in the current language', async () => {
    const { press, t, device, server } = await openSettings()

    await press(t('auth:legal.privacy'))

    expect(device.calls.openedWebPages).toEqual([`${server.url}/legal/privacy?language=en`])
  })
})

describe('notifications', () => {
  test('the test notification is scheduled', async () => {
    const { press, t, device } = await openSettings()
    await press(t('settings:notifications.title'))

    await press(t('settings:notifications.test.send'))

    await waitFor(async () =>
      expect(await device.notifications.listPending()).toMatchObject([
        { title: t('settings:notifications.test.title') }
      ])
    )
  })

  test('a denied permission leads to the system settings', async () => {
    const { press, t, device } = await openSettings({
      script: { notificationPermission: 'denied' }
    })
    await press(t('settings:notifications.status.denied'))

    await press(t('common:actions.openSettings'))

    expect(device.calls.openedSettings).toEqual(['notifications'])
  })

  test('the advance reminder adds a notification 7 days before a due date', async () => {
    const pet = buildPet()
    const vaccines = [buildVaccine({ pet_id: pet.id, vet_next: '2027-02-20' })]
    const { press, t, device } = await openSettings({ rows: { pets: [pet], vaccines } })
    await press(t('settings:notifications.title'))

    await press(t('settings:notifications.remindsInAdvance.title'))

    await waitFor(async () =>
      expect(await device.notifications.listPending()).toContainEqual(
        expect.objectContaining({ fireAt: Date.parse('2027-02-13T09:00:00-05:00') })
      )
    )
  })
})

describe('feedback', () => {
  async function writeFeedback() {
    const app = await openSettings()
    await app.press(app.t('settings:feedback.title'))
    await app.user.paste(await screen.findByLabelText(app.t('settings:feedback.message')), 'Hola')
    return app
  }

  test('the message is sent with its topic', async () => {
    const { press, t, server } = await writeFeedback()

    await press(t('settings:feedback.topics.problem'))
    await press(t('settings:feedback.submit'))

    await screen.findByText(t('settings:feedback.sent'))
    expect(server.listRequestBodies('post', '/feedback')).toMatchObject([
      { topic: 'problem', message: 'Hola' }
    ])
  })

  test('the message is kept when there is no connection', async () => {
    const { press, t, goOffline } = await writeFeedback()
    goOffline()

    await press(t('settings:feedback.submit'))

    await screen.findByText(t('sync:errors.needsConnection'))
    expect(screen.getByDisplayValue('Hola')).toBeOnTheScreen()
  })
})

describe('export', () => {
  const pet = buildPet()
  const document = buildDocument({ pet_id: pet.id })

  async function openExport() {
    const app = await openSettings({ role: 'viewer', rows: { pets: [pet], documents: [document] } })
    await app.press(app.t('settings:export.title'))
    async function readSharedZip(): Promise<Record<string, Uint8Array>> {
      await waitFor(() => expect(app.device.calls.sharedFiles).toHaveLength(1))
      return unzipSync(await app.device.files.readPath(app.device.calls.sharedFiles[0]!.path))
    }
    return { ...app, readSharedZip }
  }

  test('a file that the server has lost is reported and listed in the manifest', async () => {
    const { press, t, readSharedZip } = await openExport()

    await press(t('settings:export.start'))

    const manifest = JSON.parse(strFromU8((await readSharedZip())['manifest.json']!))
    expect(manifest.missing_file_keys).toEqual([document.file_key])
    expect(screen.getByText(t('settings:export.missingFiles', { count: 1 }))).toBeOnTheScreen()
  })

  test('an export that failed offline succeeds on retry', async () => {
    const { press, t, server, goOffline, goOnline, readSharedZip } = await openExport()
    server.files.set(document.file_key, { contentType: 'application/pdf', bytes: strToU8('%PDF') })
    goOffline()
    await press(t('settings:export.start'))
    await screen.findByText(t('sync:errors.needsConnection'))

    goOnline()
    await press(t('common:actions.retry'))

    const path = `households/${SAMPLE_HOUSEHOLD_ID}/files/${document.file_key}.pdf`
    expect(strFromU8((await readSharedZip())[path]!)).toBe('%PDF')
  })

  test('leaving the screen deletes the ZIP', async () => {
    const { press, t, user, device, account, readSharedZip } = await openExport()
    await press(t('settings:export.start'))
    await readSharedZip()

    await user.press(screen.getByRole('button', { name: t('common:actions.back') }))

    await waitFor(async () =>
      expect(await device.files.listPaths()).not.toContainEqual(
        expect.stringContaining(`${getAccountDirectory(account.id)}/exports`)
      )
    )
  })
})

describe('leaving', () => {
  test('signing out erases the session from the phone', async () => {
    const { press, t, device } = await openSettings()

    await press(t('settings:signOut.title'))
    await press(t('settings:signOut.confirm'))

    await waitFor(async () => expect(await device.secrets.getSecret('session')).toBeNull())
  })

  test('signing out warns about an edit that is pending sync', async () => {
    const pet = buildPet()
    const { press, t, device, server, goOffline } = await openSettings({ rows: { pets: [pet] } })
    goOffline()
    const { account } = acquireRuntime(device, {
      apiUrl: server.url,
      appVersion: ''
    }).state.getState()
    await account?.engine.writer.updateRecord('pets', pet, { name: 'Tobías' })
    await releaseRuntime(device)

    await press(t('settings:signOut.title'))

    const warning = t('settings:signOut.pendingTitle', { count: 1 })
    expect(await screen.findByText(warning)).toBeOnTheScreen()
  })

  test('the owner of a household cannot delete the account', async () => {
    const { press, t } = await openSettings()

    await press(t('settings:deletion.title'))

    expect(await screen.findByText(t('settings:deletion.transferOrDelete'))).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: t('settings:deletion.submit') })).toBeDisabled()
  })

  test('a failed deletion is explained and keeps the session', async () => {
    const { press, t, device, goOffline } = await openSettings({ role: 'viewer' })
    await press(t('settings:deletion.title'))
    goOffline()

    await press(t('settings:deletion.submit'))
    await press(t('settings:deletion.confirm'))

    expect(await screen.findByText(t('settings:deletion.failed'))).toBeOnTheScreen()
    expect(await device.secrets.getSecret('session')).not.toBeNull()
  })
})
