import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Row } from '@/domain/records'

import { openPetRecord } from '../support/open_pet_record'
import {
  buildClinic,
  buildDeworming,
  buildFeedingSlot,
  buildVisit,
  buildWeight
} from '../support/row_builders'

const CARE_TYPES = ['dewormings', 'weights', 'visits', 'feeding_slots'] as const

type CareType = (typeof CARE_TYPES)[number]
type Options = Parameters<typeof openPetRecord>[0]

async function openTab<Type extends CareType>(recordType: Type, options?: Options) {
  const app = await openPetRecord(options)
  const careType: CareType = recordType
  await app.press(app.t(`records:types.${careType}.tab`), 'tab')
  return {
    ...app,
    openForm: () => app.press(app.t(`records:types.${careType}.add`)),
    save: () => app.press(app.t(`records:types.${careType}.save`)),
    fill: async (label: string, text: string) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
    pick: async (fieldName: RegExp, value: string) => {
      await app.press(fieldName)
      fireEvent.changeText(screen.getByTestId('date-time-picker-input'), value)
      await app.user.press(screen.getByTestId('date-time-picker-confirm'))
    },
    expectSaved: (expected: Partial<Row<Type>>[]) =>
      waitFor(() => expect(app.server.records.listRows(recordType)).toMatchObject(expected))
  }
}

async function openForm<Type extends CareType>(recordType: Type, options?: Options) {
  const app = await openTab(recordType, options)
  await app.openForm()
  return app
}

test('a viewer has no add button on any tab', async () => {
  const { press, t } = await openPetRecord({ role: 'viewer' })

  for (const recordType of CARE_TYPES) {
    await press(t(`records:types.${recordType}.tab`), 'tab')
    expect(screen.queryByRole('button', { name: t(`records:types.${recordType}.add`) })).toBeNull()
  }
})

describe('deworming', () => {
  test("the prefilled next date follows the date and the pet's age on it", async () => {
    const form = await openForm('dewormings', { pet: { birth_date: '2026-10-15' } })

    await form.fill('Product', 'Canisan')
    await form.pick(/^Date/, '2026-12-20')
    await form.save()

    await form.expectSaved([{ given_on: '2026-12-20', next_on: '2027-01-03' }])
  })

  test('a next date that the user chose stays when the date changes', async () => {
    const form = await openForm('dewormings')

    await form.fill('Product', 'Drontal')
    await form.press('1 month', 'radio')
    await form.pick(/^Date/, '2027-01-10')
    await form.save()

    await form.expectSaved([{ next_on: '2027-02-14' }])
  })

  test('an external product asks for the next date', async () => {
    const { press, t } = await openForm('dewormings')

    await press('External', 'radio')

    expect(await screen.findByText(t('dewormings:next.missing'))).toBeOnTheScreen()
  })

  test('a next date before the date gets a message', async () => {
    const form = await openForm('dewormings')

    await form.pick(/^When is the next/, '2027-01-02')
    await form.save()

    expect(await screen.findByText(/after Jan 14, 2027/)).toBeOnTheScreen()
  })

  test('renewing the internal one leaves the external one overdue', async () => {
    const dewormings = [
      buildDeworming({ next_on: '2027-01-05' }),
      buildDeworming({ product: 'Bravecto', deworming_type: 'external', next_on: '2027-01-09' })
    ]
    const { press, save } = await openTab('dewormings', { rows: { dewormings } })

    await press('Log Deworming')
    await save()

    expect(await screen.findByText('Due Apr 14, 2027')).toBeOnTheScreen()
    expect(screen.getByText(/^Overdue/)).toHaveTextContent('Overdue since Jan 9, 2027')
  })
})

describe('weight', () => {
  const weights = [
    buildWeight({ on: '2025-06-01', kg: '9.0000' }),
    buildWeight({ on: '2026-06-01', kg: '12.2000' }),
    buildWeight({ on: '2027-01-04', kg: '12.4000' })
  ]

  test('a hamster is weighed in grams', async () => {
    const form = await openForm('weights', { pet: { species: 'hamster' } })

    await form.fill('Weight', '38,5')
    await form.save()

    await form.expectSaved([{ kg: '0.0385', on: '2027-01-14' }])
  })

  test.each([
    ['0', 'range'],
    ['1500', 'range'],
    ['4,5,2', 'format']
  ] as const)('"%s" gets the %s message and stays typed', async (text, errorName) => {
    const form = await openForm('weights')

    await form.fill('Weight', text)
    await form.save()

    expect(await screen.findByText(form.t(`weights:errors.${errorName}`))).toBeOnTheScreen()
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text)
  })

  test('a future date gets a message', async () => {
    const form = await openForm('weights')

    await form.pick(/^Date/, '2027-01-15')
    await form.save()

    expect(await screen.findByText(form.t('common:validation.futureDate'))).toBeOnTheScreen()
  })

  test('an unusual weight is saved once it is confirmed', async () => {
    const form = await openForm('weights', { pet: { species: 'cat' } })

    await form.fill('Weight', '14')
    await form.save()
    await form.press('Yes, save')

    await form.expectSaved([{ kg: '14.0000' }])
  })

  test('declining the question about a large change returns to the typed weight', async () => {
    const form = await openForm('weights', { rows: { weights } })

    await form.fill('Weight', '21.4')
    await form.save()
    await form.press('Correct it')

    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('21.4')
  })

  test("editing the score keeps a horse's four-digit weight and asks nothing", async () => {
    const form = await openTab('weights', {
      language: 'es',
      pet: { species: 'horse' },
      rows: { weights: [buildWeight({ kg: '1200.0000' })] }
    })

    await form.press(/^1\.200/)
    await form.press('Editar')
    await form.press(/^Condición corporal/)
    await form.press(/Hay que apretar/, 'radio')
    await form.save()

    await form.expectSaved([{ kg: '1200.0000', bcs: 7 }])
  })

  test("the chart's text alternative follows the range", async () => {
    const { press } = await openTab('weights', { rows: { weights } })

    await press('All', 'radio')

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Weight chart with 3 weigh-ins since June 1, 2025, between 9 kg and 12.4 kg.'
    )
  })

  test('a screen reader steps to the previous point of the chart', async () => {
    await openTab('weights', { rows: { weights } })
    const chart = await screen.findByRole('adjustable')

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

    expect(chart).toHaveAccessibilityValue({ text: /^12.2\skg on June 1, 2026$/ })
  })
})

describe('visits', () => {
  const buildOverdueVisit = (reason: string) => buildVisit({ reason, next_on: '2027-01-10' })

  test('a new visit completes only the check-up that was ticked', async () => {
    const visits = [buildOverdueVisit('Otitis'), buildOverdueVisit('Cojera')]
    const form = await openForm('visits', { rows: { visits } })

    await form.fill('Reason', 'Revisión')
    await form.press(/Otitis/, 'checkbox')
    await form.save()

    await waitFor(() => expect(form.server.records.listRows('visits')).toHaveLength(3))
    const completed = form.server.records
      .listRows('visits')
      .filter((row) => row.is_checkup_completed)
    expect(completed).toMatchObject([{ reason: 'Otitis' }])
  })

  test('logging a due check-up starts from its clinic, with the check-up ticked', async () => {
    const clinic = buildClinic()
    const visits = [buildVisit({ clinic_id: clinic.id, next_on: '2027-01-10' })]
    const { press } = await openTab('visits', { rows: { clinics: [clinic], visits } })

    await press('Log Check-up')

    expect(await screen.findByRole('checkbox')).toBeChecked()
    expect(screen.getByRole('button', { name: `Clinic: ${clinic.name}` })).toBeOnTheScreen()
  })

  test('moving the date of a completed check-up opens it again', async () => {
    const visits = [buildVisit({ next_on: '2025-06-01', is_checkup_completed: true })]
    const form = await openTab('visits', { rows: { visits } })

    await form.press(/^Control anual/)
    await form.press('Edit')
    await form.pick(/^Next check-up/, '2027-03-01')
    await form.save()

    await form.expectSaved([{ next_on: '2027-03-01', is_checkup_completed: false }])
  })
})

describe('feeding', () => {
  const feeding_slots = [buildFeedingSlot({ time: '19:00' }), buildFeedingSlot({ time: '07:00' })]

  test.each([
    ['10:00', /^7:00\sPM/],
    ['21:00', /^7:00\sAM/]
  ])('at %s the following meal is marked', async (time, name) => {
    await openTab('feeding_slots', { now: `2027-01-14T${time}:00-05:00`, rows: { feeding_slots } })

    expect(await screen.findByRole('button', { name })).toHaveTextContent(/Next meal/)
  })

  test('the same food at the same time gets a message', async () => {
    const form = await openForm('feeding_slots', { rows: { feeding_slots } })

    await form.fill('Food', ' concentrado ')
    await form.pick(/^Time/, '07:00')
    await form.save()

    expect(await screen.findByText(form.t('feeding:errors.repeated'))).toBeOnTheScreen()
  })
})
