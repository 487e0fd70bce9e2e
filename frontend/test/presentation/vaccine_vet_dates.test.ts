import { validateYupSchema } from 'formik'

import { createStickerReading } from '@/presentation/sticker/sticker_reading'
import { listNextDoses } from '@/presentation/vaccines/next_doses'
import { listChoices } from '@/presentation/vaccines/vaccine_form_model'
import { createVaccineSchema } from '@/presentation/vaccines/vaccine_form_schema'

import { buildVaccine } from '../support/row_builders'
import { changeGroups, openForm, TODAY } from './vaccine_form_fixture'

const VET_DATE = '2026-06-29'

const openRabiesEdit = () =>
  openForm({
    record: buildVaccine({ schedule_code: 'rabies', given_on: TODAY, vet_next: VET_DATE })
  })

test('each due date is listed with its source and its vaccines', () => {
  const { context, values } = openForm()
  const groups = ['rabies', 'dog_polyvalent', 'dog_bordetella']

  const choices = listChoices(context, { ...values, groups, vet_next_dog_polyvalent: VET_DATE })

  expect(listNextDoses(choices)).toMatchObject([
    { date: VET_DATE, source: 'vet', choices: [{ group: { code: 'dog_polyvalent' } }] },
    {
      date: '2027-06-14',
      source: 'suggested',
      choices: [{ group: { code: 'rabies' } }, { group: { code: 'dog_bordetella' } }]
    }
  ])
})

test("an added vaccine does not take the edited one's vet date", () => {
  const { context, values } = openRabiesEdit()

  const choices = listChoices(context, changeGroups(values, ['rabies', 'dog_polyvalent']))

  expect(choices).toMatchObject([{ vetNext: VET_DATE }, { vetNext: null }])
})

test("the remaining vaccine does not take a deselected one's vet date", () => {
  const { context, values } = openRabiesEdit()
  const bothSelected = changeGroups(values, ['rabies', 'dog_polyvalent'])

  const choices = listChoices(context, changeGroups(bothSelected, ['dog_polyvalent']))

  expect(choices).toMatchObject([{ vetNext: null }])
})

test('replacing the only vaccine keeps the vet date', () => {
  const { context, values } = openRabiesEdit()

  const choices = listChoices(context, changeGroups(changeGroups(values, []), ['dog_polyvalent']))

  expect(choices).toMatchObject([{ group: { code: 'dog_polyvalent' }, vetNext: VET_DATE }])
})

test('a scanned vaccine keeps the vet date that was entered before', () => {
  const { context, values } = openForm()
  const datedValues = { ...values, vet_next_unselected: VET_DATE }
  const sticker = { product: 'Rabisin', vaccineGroups: ['rabies'], batch: null }

  const { changes } = createStickerReading(context, datedValues, sticker)

  expect(listChoices(context, { ...datedValues, ...changes })).toMatchObject([
    { vetNext: VET_DATE }
  ])
})

test('a typed synonym keeps the vet date of the free-text vaccine', () => {
  const { context, values } = openForm()
  const changes = { groups: ['other'], name: 'antirrábica', vet_next_other: VET_DATE }

  expect(listChoices(context, { ...values, ...changes })).toMatchObject([
    { group: { code: 'rabies' }, vetNext: VET_DATE }
  ])
})

describe('a vet date that is not after the date given', () => {
  function validateSelection(groups: string[]) {
    const { context, values } = openForm()
    const changes = { groups, vet_next_rabies: TODAY }
    return validateYupSchema({ ...values, ...changes }, createVaccineSchema(context))
  }

  test("is refused at its vaccine's field", async () => {
    await expect(validateSelection(['rabies', 'dog_polyvalent'])).rejects.toMatchObject({
      inner: [{ path: 'vet_next_rabies' }]
    })
  })

  test('is ignored once its vaccine is deselected', async () => {
    await expect(validateSelection(['dog_polyvalent'])).resolves.toBeDefined()
  })
})
