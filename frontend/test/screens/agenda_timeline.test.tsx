import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Pet } from '@/domain/records'

import { openPetRecord } from '../support/open_pet_record'
import { renderApp } from '../support/render_app'
import {
  buildDeworming,
  buildDose,
  buildPet,
  buildTreatment,
  buildVisit,
  buildWeight,
  SAMPLE_PET_ID
} from '../support/row_builders'

const treatment = buildTreatment({ start: '2026-11-01' })
const treatmentRows = {
  treatments: [treatment],
  doses: ['2026-11-20T13:00:00Z', '2027-01-15T01:00:00Z'].map((due_at) =>
    buildDose({ treatment_id: treatment.id, due_at })
  )
}

const listHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children)

describe('Agenda', () => {
  async function openAgenda(catFields?: Partial<Pet>) {
    const cat = buildPet({ name: 'Luna', species: 'cat', ...catFields })
    const app = await renderApp({
      rows: {
        ...treatmentRows,
        pets: [buildPet({ id: SAMPLE_PET_ID }), cat],
        dewormings: [buildDeworming({ pet_id: cat.id, next_on: '2027-01-11' })],
        visits: [buildVisit({ next_on: '2027-01-26' })]
      }
    })
    const press = async (name: string | RegExp, role = 'button') =>
      app.user.press(await screen.findByRole(role, { name }))
    await press('Agenda', 'tab')
    await screen.findByText('Later')
    return { ...app, press }
  }

  test('lists what is overdue before today', async () => {
    await openAgenda()

    expect(listHeadings().slice(-3)).toEqual(['Overdue', 'Thursday, January 14', 'Later'])
  })

  test("a day's label names what its dots stand for", async () => {
    await openAgenda()

    const name = 'Monday, January 11, Deworming, Overdue'
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen()
  })

  test("paging the month back loads that month's doses", async () => {
    const { press } = await openAgenda()

    await press('Show the month')
    await press('Previous month')
    await press('Previous month')
    await press('Friday, November 20, Doses', 'radio')

    expect(await screen.findByTestId('dose-row')).toHaveTextContent(/Amoxicilina · Toby/)
  })

  test('the pet filter hides the other pets', async () => {
    const { press } = await openAgenda()

    await press('Pet: All pets')
    await press('Luna', 'radio')

    expect(await screen.findByText('Deworming · Luna')).toBeOnTheScreen()
    expect(screen.queryByText(/Toby/)).toBeNull()
  })

  test('the type filter hides the other types', async () => {
    const { press } = await openAgenda()

    await press('Visits', 'radio')

    expect(screen.getAllByText(/ · (Toby|Luna)$/)).toEqual([screen.getByText('Check-up · Toby')])
  })

  test('an archived pet is left out', async () => {
    await openAgenda({ active: false })

    expect(screen.queryByText(/Luna/)).toBeNull()
  })

  test('a distant day explains why its doses are not there yet', async () => {
    const { press, t } = await openAgenda()

    await press('Show the month')
    await press('Next month')
    await press('Next month')

    expect(await screen.findByText(t('agenda:doseHorizon', { count: 45 }))).toBeOnTheScreen()
  })
})

describe('timeline', () => {
  async function openTimeline() {
    const app = await openPetRecord({
      rows: {
        ...treatmentRows,
        visits: [buildVisit({ on: '2026-12-03', reason: 'Otitis', notes: 'Citología del oído' })],
        weights: [buildWeight({ on: '2018-05-01' })]
      }
    })
    await app.press('See the full history')
    const searchInput = await screen.findByLabelText('Search the history')
    return { ...app, search: (query: string) => fireEvent.changeText(searchInput, query) }
  }

  test.each([
    ['notes, without case or accents', 'OIDO citologia', 'December 2026'],
    ['a type with a year', 'weight 2018', 'May 2018']
  ])('finds a record by %s', async (_description, query, month) => {
    const { search } = await openTimeline()

    search(query)

    await waitFor(() => expect(listHeadings()).toEqual(['Toby’s history', month]))
  })

  test('a search without results offers to show everything', async () => {
    const { search, press } = await openTimeline()

    search('radiografía')
    await press('Show everything')

    expect(await screen.findByText('Otitis')).toBeOnTheScreen()
  })

  test('the type filter hides the other types', async () => {
    const { press } = await openTimeline()

    await press('Weight', 'radio')

    expect(listHeadings()).toEqual(['Toby’s history', 'May 2018'])
  })

  test("a month's row opens only that month's doses", async () => {
    const { press } = await openTimeline()

    await press(/^Doses in November 2026/)

    expect(await screen.findByTestId('dose-row')).toHaveTextContent(/Nov 20/)
  })
})
