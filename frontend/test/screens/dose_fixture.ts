import { fireEvent, screen } from '@testing-library/react-native'

import type { Dose, Role, Treatment } from '@/domain/records'

import { renderApp } from '../support/render_app'
import {
  buildDose,
  buildMembership,
  buildPet,
  buildTreatment,
  SAMPLE_PET_ID
} from '../support/row_builders'

export const MARTA_ID = '00000000-0000-4000-8000-0000000000aa'
export const DOSE_ID = '00000000-0000-4000-8000-0000000000bb'
export const GIVE_PATH = '/doses/{id}/give'

export const toInstant = (time: string, day = 14) =>
  new Date(`2027-01-${day}T${time}:00-05:00`).toISOString()
export const GIVEN_BY_MARTA = {
  given_at: toInstant('09:56'),
  given_by: MARTA_ID,
  given_medicine: 'Amoxicilina',
  given_dose: '5 mg'
}

export interface Scenario {
  dose?: Partial<Dose>
  treatment?: Partial<Treatment>
  role?: Role
}

/** It is 10:00, and Toby's only dose is due now. */
export async function renderDose({ dose, treatment: fields, role }: Scenario = {}) {
  const course = { times: ['10:00'], start: '2027-01-12', end: '2027-01-18' }
  const treatment = buildTreatment({ dose: '5 mg', ...course, ...fields })
  const app = await renderApp({
    role,
    rows: {
      memberships: [buildMembership({ user_id: MARTA_ID, display_name: 'Marta' })],
      pets: [buildPet({ id: SAMPLE_PET_ID })],
      treatments: [treatment],
      doses: [
        buildDose({ id: DOSE_ID, treatment_id: treatment.id, due_at: toInstant('10:00'), ...dose })
      ]
    }
  })
  await screen.findByTestId('dose-row')

  const press = async (name: string | RegExp, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }))
  return {
    ...app,
    press,
    async give() {
      await press(/^Give Amoxicilina/)
      await press('Got it, record the dose')
    },
    openDose: () => press(/^Amoxicilina · Toby/),
    async openTab() {
      await app.user.press(screen.getByTestId('pet-card'))
      await press('Treatments', 'tab')
    },
    async pickValue(name: string | RegExp, value: string) {
      await press(name)
      fireEvent.changeText(screen.getByTestId('date-time-picker-input'), value)
      await app.user.press(screen.getByTestId('date-time-picker-confirm'))
    },
    listGiveBodies: () => app.server.listRequestBodies('post', GIVE_PATH)
  }
}

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen()
