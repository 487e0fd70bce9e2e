import { screen, waitFor } from '@testing-library/react-native'

import type { Pet } from '@/domain/records'

import { renderApp } from '../support/render_app'
import { buildPet } from '../support/row_builders'

const toby = buildPet({ name: 'Toby', allergies: ['chicken'] })
const archivedPet = buildPet({
  name: 'Rex',
  active: false
})

function buildActivePets(count: number): Pet[] {
  return Array.from({ length: count }, (_, index) => buildPet({ name: `Pet ${index}` }))
}

async function openPetsTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  const pressControl = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  await pressControl('Pets', 'tab')
  return { ...app, pressControl }
}

async function openEditForm(options?: Parameters<typeof renderApp>[0]) {
  const app = await openPetsTab({ rows: { pets: [toby] }, ...options })
  await app.pressControl('Options for Toby')
  await app.pressControl('Edit pet')
  return app
}

describe('the Pets tab', () => {
  it('tells a viewer who adds pets', async () => {
    await openPetsTab({ role: 'viewer' })

    expect(await screen.findByText('You will see them when Andrés adds them.')).toBeOnTheScreen()
  })

  it('offers a recorder no way to add or change a pet', async () => {
    await openPetsTab({ role: 'recorder', rows: { pets: [toby] } })

    expect(await screen.findByText('1 allergy')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Add pet|Options/ })).toBeNull()
  })

  it('archives a pet after confirmation', async () => {
    const { pressControl, server } = await openPetsTab({ rows: { pets: [toby] } })
    await pressControl('Options for Toby')
    await pressControl(/^Archive/)
    await pressControl('Archive')

    expect(await screen.findByText('Archived')).toBeOnTheScreen()
    await waitFor(() => expect(server.records.findRow('pets', toby.id)?.active).toBe(false))
  })

  it('archives a pet that the plan made read-only', async () => {
    const pet = buildPet({ name: 'Rex', active: false, is_deactivated_by_plan: true })
    const { pressControl, server } = await openPetsTab({ rows: { pets: [pet] } })
    await pressControl('Options for Rex')
    await pressControl(/^Archive/)
    await pressControl('Archive')

    await waitFor(() =>
      expect(server.listRequestBodies('patch', '/pets/{id}')).toMatchObject([{ active: false }])
    )
  })

  it('reactivates an archived pet from its record', async () => {
    const { pressControl, server } = await openPetsTab({ rows: { pets: [archivedPet] } })
    await pressControl(/^Rex/)
    await pressControl('Edit pet')
    await pressControl('Make active again')

    await waitFor(() => expect(server.records.findRow('pets', archivedPet.id)?.active).toBe(true))
  })

  it('shows the upgrade prompt instead of reactivating past the limit', async () => {
    const { pressControl } = await openPetsTab({
      rows: { pets: [...buildActivePets(5), archivedPet] }
    })
    await pressControl('Options for Rex')
    await pressControl(/^Make active again/)

    expect(await screen.findByText(/The Free plan allows 5 active pets/)).toBeOnTheScreen()
  })

  it('restores a deleted pet with Undo', async () => {
    const { pressControl } = await openEditForm()
    await pressControl('Delete pet')
    await pressControl('Delete')
    await screen.findByText('Your pets will be here')
    await pressControl('Undo')

    expect(await screen.findByRole('button', { name: 'Options for Toby' })).toBeOnTheScreen()
  })
})

describe('the pet form', () => {
  it('requires a name and a species', async () => {
    const { pressControl } = await openPetsTab()
    await pressControl('Add pet')
    await pressControl('Save pet')

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen()
    expect(screen.getByText('Choose an option.')).toBeOnTheScreen()
  })

  it('keeps the form when another owner has filled the last slot', async () => {
    const { pressControl, user, server } = await openPetsTab()
    await pressControl('Add pet')
    await user.paste(await screen.findByLabelText('Name'), 'Luna')
    await pressControl('Cat', 'radio')
    server.records.putRows({ pets: buildActivePets(5) })
    await screen.findByText('5 of 5 active', { includeHiddenElements: true })
    await pressControl('Save pet')
    await pressControl('Not now')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Luna')
    expect(server.listRequestBodies('post', '/pets')).toEqual([])
  })

  it("sends only this user's changes when another member edits the pet", async () => {
    const { pressControl, user, server } = await openEditForm()
    server.records.updateRow('pets', toby.id, { allergies: ['chicken', 'beef'] })
    await screen.findByText('2 allergies', { includeHiddenElements: true })
    await user.paste(screen.getByLabelText('Allergies'), 'ivermectin')
    await pressControl('Save pet')

    await waitFor(() =>
      expect(server.listRequestBodies('patch', '/pets/{id}')).toEqual([
        { allergies_added: ['ivermectin'], allergies_removed: [] }
      ])
    )
  })

  it('uploads a photo taken with the camera', async () => {
    const { pressControl, server } = await openEditForm()
    await pressControl('Add photo')
    await pressControl('Take a photo')
    await screen.findByText('Change photo')
    await pressControl('Save pet')

    await waitFor(() => expect(server.records.findRow('pets', toby.id)?.photo_key).toBeTruthy())
    expect([...server.files.keys()]).toEqual([server.records.findRow('pets', toby.id)?.photo_key])
  })

  it('leads to the system settings when the camera permission is denied', async () => {
    const { pressControl, device } = await openEditForm({
      script: { pickedPortrait: { status: 'permission_denied' } }
    })
    await pressControl('Add photo')
    await pressControl('Take a photo')
    await pressControl('Open settings')

    await waitFor(() => expect(device.calls.openedSettings).toEqual(['app']))
  })

  it('says when an image cannot be read', async () => {
    const value = { uri: 'memory:///missing.heic', width: 1, height: 1 }
    const { pressControl, t } = await openEditForm({
      script: { pickedPortrait: { status: 'picked', value } }
    })
    await pressControl('Add photo')
    await pressControl('Choose from the gallery')

    expect(await screen.findByText(t('pets:photo.unreadable'))).toBeOnTheScreen()
  })
})
