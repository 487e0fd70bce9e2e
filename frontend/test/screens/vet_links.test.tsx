import { screen, waitFor } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'

import { defineRoute } from '../../dev/memory_server/route'
import { buildReport } from '../../dev/memory_server/routes/report_routes'
import { addVetLink } from '../../dev/memory_server/routes/vet_link_routes'
import { renderApp } from '../support/render_app'
import { buildPet } from '../support/row_builders'

type AppOptions = Parameters<typeof renderApp>[0]

const URL_PATTERN = /https:\/\/alpelo\.example\/vet\/\w{32}$/
const toby = buildPet({ name: 'Toby', birth_date: '2024-03-01' })
const archivedLuna = buildPet({ name: 'Luna', active: false })

async function launchApp(options: AppOptions) {
  const app = await renderApp({ rows: { pets: [toby] }, ...options })
  const pressControl = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  return { ...app, pressControl }
}

async function openShareRecord(options: AppOptions = {}) {
  const app = await launchApp(options)
  await app.user.press(await screen.findByTestId('pet-card'))
  await app.pressControl(app.t('records:pet.share'))
  return app
}

async function openLinkForm(options: AppOptions = {}) {
  const app = await openShareRecord(options)
  await screen.findByText(/^\d+ of \d+$/)
  await app.pressControl('Create link')
  await screen.findByText('New link')
  return app
}

async function createLink() {
  const app = await openLinkForm()
  await app.pressControl('Create link')
  await screen.findByLabelText('QR code of the link')
  return app
}

describe('creating a vet link', () => {
  it('sends the chosen scope, days and recipient', async () => {
    const { pressControl, user, server } = await openLinkForm({ plan: 'standard' })

    await pressControl('Full history', 'radio')
    await pressControl('30 days', 'radio')
    await user.paste(screen.getByLabelText('Who is it for?'), ' Dra. Paz ')
    await pressControl('Create link')

    expect(await screen.findByText('Toby’s link')).toBeOnTheScreen()
    expect(server.listRequestBodies('post', '/vet-links')).toEqual([
      { pet_id: toby.id, scope: 'full', days: 30, recipient_name: 'Dra. Paz' }
    ])
  })

  it.each(['Medical summary', '30 days'])(
    'offers an upgrade for "%s" on the free plan',
    async (name) => {
      const { pressControl } = await openLinkForm()

      await pressControl(name, 'radio')

      expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen()
    }
  )

  it("replaces the free plan's link, of any pet, after confirmation", async () => {
    const { pressControl, server } = await openLinkForm({
      rows: { pets: [toby, archivedLuna] },
      prepare: ({ server }) => void addVetLink(server, { pet_id: archivedLuna.id })
    })
    expect(screen.getByText(/the current link for Luna stops working/)).toBeOnTheScreen()

    await pressControl('Create link')
    await pressControl('Revoke and create')

    await screen.findByText('Toby’s link')
    expect([...server.vetLinks.values()]).toMatchObject([{ pet_id: toby.id }])
  })

  it("offers an upgrade at a paid plan's limit", async () => {
    const { pressControl } = await openShareRecord({
      plan: 'standard',
      prepare({ server }) {
        for (let index = 0; index < 5; index++) addVetLink(server, { pet_id: toby.id })
      }
    })
    await screen.findByText('5 of 5')

    await pressControl('Create link')

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen()
  })
})

describe('a vet link', () => {
  it('is shared with its URL', async () => {
    const { pressControl, device } = await createLink()

    await pressControl('Share link')

    expect(device.calls.sharedTexts).toEqual([expect.stringMatching(URL_PATTERN)])
  })

  it('is previewed with the parameter that does not count as opened', async () => {
    const { pressControl, device } = await createLink()

    await pressControl('See what the vet sees')

    expect(device.calls.openedWebPages).toEqual([expect.stringMatching(/\/vet\/\w+\?preview=1$/)])
  })

  it('can be copied again after a restart', async () => {
    const copyText = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true)
    const { pressControl, restart, user, t } = await createLink()
    await restart()

    await user.press(await screen.findByTestId('pet-card'))
    await pressControl(t('records:pet.share'))
    await pressControl(/Vaccination card/)
    await pressControl('Copy link')

    expect(copyText).toHaveBeenCalledWith(expect.stringMatching(URL_PATTERN))
  })

  it('leaves the list when it is revoked', async () => {
    const { pressControl, server } = await createLink()

    await pressControl('Revoke link')
    await pressControl('Revoke')

    expect(await screen.findByText('Send it to your vet')).toBeOnTheScreen()
    expect(server.vetLinks.size).toBe(0)
  })

  it('from another phone has no address here', async () => {
    const { pressControl } = await openShareRecord({
      prepare: ({ server }) => void addVetLink(server, { pet_id: toby.id })
    })

    await pressControl(/Vaccination card/)

    expect(await screen.findByText('You cannot share it from this phone')).toBeOnTheScreen()
  })
})

describe('the list of links', () => {
  it('says that it needs a connection', async () => {
    const { goOffline } = await openShareRecord()

    await goOffline()

    expect(await screen.findByText(/You need a connection to see/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled()
  })

  it('tells a recorder whom to ask', async () => {
    await openShareRecord({ role: 'recorder' })

    expect(await screen.findByText(/Ask Andrés for one/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Create link' })).toBeNull()
  })
})

describe('the record as a PDF', () => {
  async function requestPdf(options: AppOptions = {}) {
    const app = await openShareRecord({ plan: 'standard', ...options })
    await app.pressControl(/Record as a PDF/)
    await app.pressControl(/Medical summary/)
    return app
  }

  function answerPolls(status: 'rendering' | 'failed') {
    return defineRoute('get', '/reports/{id}', () => buildReport({ status }))
  }

  it('offers an upgrade on the free plan', async () => {
    const { pressControl } = await openShareRecord()

    await pressControl(/Record as a PDF/)

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen()
  })

  it("is shared under the pet's name", async () => {
    const { pressControl, device } = await requestPdf()

    await pressControl('Save or share')

    expect(device.calls.sharedFiles).toMatchObject([
      { fileName: 'Toby - Medical summary.pdf', contentType: 'application/pdf' }
    ])
  })

  it('shows its progress', async () => {
    await requestPdf({ prepare: ({ server }) => void server.addRoute(answerPolls('rendering')) })

    expect(
      await screen.findByRole('progressbar', { name: 'Laying out the pages' })
    ).toBeOnTheScreen()
  })

  it('can be retried after a failure', async () => {
    const { pressControl, server, t } = await requestPdf({
      prepare: ({ server }) => void server.addRoute(answerPolls('failed'))
    })
    await screen.findByText('Your records are safe. Try again.')
    server.addRoute(defineRoute('get', '/reports/{id}', () => buildReport({ status: 'ready' })))

    await pressControl(t('common:actions.retry'))

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen()
  })

  it('can be shared when the viewer cannot show it', async () => {
    await requestPdf({ script: { pdf: 'unreadable' } })

    expect(await screen.findByText('Your PDF is ready')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save or share' })).toBeOnTheScreen()
  })
})

describe('the yearly report', () => {
  async function openYearlyReport(options: AppOptions) {
    const app = await launchApp(options)
    await app.pressControl('Settings', 'tab')
    await app.pressControl(/Yearly report/)
    return app
  }

  it('is requested for the chosen year and pet', async () => {
    const { pressControl, server } = await openYearlyReport({ plan: 'premium' })

    await pressControl('2025', 'radio')
    await pressControl(/Toby/)

    await waitFor(() =>
      expect(server.listRequestBodies('post', '/reports')).toEqual([
        { pet_id: toby.id, kind: 'yearly', year: 2025 }
      ])
    )
  })

  it('names the plan that includes it and whom a viewer can ask', async () => {
    await openYearlyReport({ plan: 'standard', role: 'viewer' })

    expect(await screen.findByText(/It comes with the Premium plan\..*Andrés/)).toBeOnTheScreen()
  })
})
