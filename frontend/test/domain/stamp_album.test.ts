import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json'

import type { Pet, Stamp } from '@/domain/records'
import { buildAlbum, findNextSlot } from '@/domain/stamp_album'
import { listNewStamps } from '@/domain/stamp_celebration'

import { buildCountedRecords } from '../support/counted_records'
import { buildPet, buildStamp, loadCatalog, SAMPLE_USER_ID } from '../support/row_builders'

const catalog = loadCatalog()

function buildPetAlbum(stamps: Partial<Stamp>[], pet: Partial<Pet> = {}) {
  const input = { pet: buildPet(pet), records: buildCountedRecords(), today: '2027-01-14' }
  return buildAlbum(
    catalog,
    stamps.map((fields) => buildStamp(fields)),
    input
  )
}

const toStamps = (codes: string[]) => codes.map((code) => ({ code }))
const listCodes = (slots: { definition: { code: string } }[]) =>
  slots.map((slot) => slot.definition.code)
const listSlots = (species: Pet['species']) => buildPetAlbum([], { species }).slots

test('every motif is a glyph of the icon font', () => {
  expect(catalog.stamps.filter(({ motif }) => !(motif in glyphs))).toEqual([])
})

describe('buildAlbum', () => {
  it.each(['dog', 'cat'] as const)('gives a %s 47 slots', (species) => {
    expect(listSlots(species)).toHaveLength(47)
  })

  it('shows Rescued and Welcome first without counting them', () => {
    const album = buildPetAlbum(toStamps(['dog_weight', 'welcome', 'rescued']))

    expect(listCodes(album.slots).slice(0, 2)).toEqual(['rescued', 'welcome'])
    expect(album).toMatchObject({ earnedCount: 1, slotCount: 47 })
  })

  it('keeps the stamps earned before the species was corrected', () => {
    const album = buildPetAlbum(toStamps(['dog_weight']), { species: 'cat' })

    expect(album.slots[0]).toMatchObject({ stamp: { code: 'dog_weight' }, isCounted: false })
  })

  it("prefers another member's accepted claim to a queued one", () => {
    const album = buildPetAlbum([
      { code: 'first_sea', version: 7 },
      { code: 'first_sea', version: 0 }
    ])

    expect(album.slots.filter(({ stamp }) => stamp)).toMatchObject([{ stamp: { version: 7 } }])
  })

  it('counts milestones towards a collection', () => {
    const { slots } = buildPetAlbum(toStamps(['rescued', 'dog_weight', 'first_sea']))

    expect(slots.find(({ rule }) => rule?.code === 'collection_15')?.progress).toBe(2)
  })
})

describe('findNextSlot', () => {
  it('offers a milestone when only birthdays and milestones are left', () => {
    const earnedSlots = listSlots('dog').filter(({ rule }) => rule && rule.type !== 'age')

    const album = buildPetAlbum(toStamps(listCodes(earnedSlots)))

    expect(findNextSlot(album)?.definition.code).toBe('first_walk')
  })

  it('offers nothing when the album is full', () => {
    expect(findNextSlot(buildPetAlbum(toStamps(listCodes(listSlots('dog')))))).toBeUndefined()
  })
})

describe('listNewStamps', () => {
  const seenUntil = Date.parse('2027-01-14T15:00:00Z')
  const newStamp = { created_at: '2027-01-14T15:00:01Z', version: 9, created_by: SAMPLE_USER_ID }

  it.each<[string, Partial<Stamp>, number]>([
    [
      'includes an automatic stamp with an old date',
      { source: 'auto', awarded_at: '2020-01-01T17:00:00Z' },
      1
    ],
    ["includes another member's claim", { source: 'claimed', created_by: 'other' }, 1],
    ["omits the user's own claim", { source: 'claimed' }, 0],
    [
      'omits a seen stamp whose date was corrected',
      { created_by: 'other', created_at: '2027-01-14T15:00:00Z' },
      0
    ]
  ])('%s', (_title, fields, expectedCount) => {
    const stamps = [buildStamp({ ...newStamp, ...fields })]

    expect(listNewStamps(stamps, seenUntil, SAMPLE_USER_ID)).toHaveLength(expectedCount)
  })
})
