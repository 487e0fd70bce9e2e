import { screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '../support/render_app'
import { buildClinic, buildPet } from '../support/row_builders'

const pets = [buildPet()]
const emergencyClinic = buildClinic({ name: 'Vet 24', phone: '+576015550142', emergency: true })
const otherClinic = buildClinic({ name: 'San Roque', phone: '+573105550142', emergency: false })

async function openHome(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  const pressControl = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  return { ...app, pressControl }
}

async function openClinics(options: Parameters<typeof renderApp>[0]) {
  const app = await openHome(options)
  await app.pressControl('Pets', 'tab')
  await app.pressControl(/^Vet clinics/)
  return app
}

describe('the emergency button', () => {
  it("calls in one tap on a viewer's phone after an offline restart", async () => {
    const app = await openClinics({ role: 'viewer', rows: { pets, clinics: [emergencyClinic] } })
    await screen.findByText('Vet 24')
    app.goOffline()
    await app.restart()
    await app.pressControl('Emergency')

    await waitFor(() => expect(app.device.calls.openedUrls).toEqual(['tel:+576015550142']))
  })

  it('shows the number on a device that cannot call', async () => {
    const { pressControl } = await openHome({
      rows: { pets, clinics: [emergencyClinic] },
      script: { canOpenUrls: false }
    })
    await pressControl('Emergency')

    expect(await screen.findByText(/call Vet 24: \(601\) 5550142/)).toBeOnTheScreen()
  })

  it('tells a recorder who can add the missing clinic', async () => {
    const { pressControl } = await openHome({ role: 'recorder', rows: { pets } })
    await pressControl('Emergency')

    expect(await screen.findByText('Ask Andrés to add the emergency clinic.')).toBeOnTheScreen()
  })

  it('leads an owner to add the missing clinic', async () => {
    const { pressControl, user, server } = await openHome({ rows: { pets } })
    await pressControl('Emergency')
    await pressControl('Add clinic')
    await user.paste(await screen.findByLabelText('Name'), 'Vet 24')
    await user.paste(screen.getByLabelText('Phone'), '(601) 555-0142')
    await pressControl('Save clinic')

    await waitFor(() =>
      expect(server.records.listRows('clinics')).toMatchObject([
        { name: 'Vet 24', phone: '+576015550142', emergency: true }
      ])
    )
  })

  it('calls a clinic that was made the emergency one while offline', async () => {
    const { pressControl, goOffline, device } = await openClinics({
      plan: 'standard',
      rows: { pets, clinics: [otherClinic, emergencyClinic] }
    })
    await pressControl(/^San Roque/)
    goOffline()
    await pressControl(/^Emergency clinic/, 'switch')
    await pressControl('Save clinic')
    await pressControl('Back')
    await pressControl('Home', 'tab')
    await pressControl('Emergency')

    await waitFor(() => expect(device.calls.openedUrls).toEqual(['tel:+573105550142']))
  })
})

describe('the clinics list', () => {
  it('refuses a landline without its area code', async () => {
    const { pressControl, user, t } = await openClinics({ rows: { pets } })
    await pressControl('Add clinic')
    await user.paste(await screen.findByLabelText('Phone'), '555 0142')
    await pressControl('Save clinic')

    expect(await screen.findByText(t('clinics:form.invalidPhone'))).toBeOnTheScreen()
  })

  it('shows the upgrade prompt for a second clinic on the free plan', async () => {
    const { pressControl } = await openClinics({ rows: { pets, clinics: [emergencyClinic] } })
    await pressControl('Add clinic')

    expect(await screen.findByText(/The Free plan allows 1 clinic/)).toBeOnTheScreen()
  })

  it('lets a viewer call a clinic but not change it', async () => {
    await openClinics({ role: 'viewer', rows: { pets, clinics: [otherClinic] } })

    expect(await screen.findByRole('button', { name: 'Call San Roque' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^(San Roque|Add clinic)/ })).toBeNull()
  })
})
