import fc from 'fast-check'

import { parseVaccineSticker } from '@/domain/vaccine_sticker'

import { loadCatalog } from '../support/row_builders'

// The sticker texts are model-written. They test the parser and say nothing of OCR accuracy.

const RABIES = 'rabies'
const POLYVALENT = 'dog_polyvalent'
const LEPTOSPIROSIS = 'dog_leptospirosis'
const BORDETELLA = 'dog_bordetella'
const TRIVALENT = 'cat_trivalent'
const LEUKEMIA = 'cat_leukemia'
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 }

describe('whole stickers', () => {
  test.each([
    [
      'NOBIVAC DHPPi\nReg. ICA 1234-DB\nLote: A512B01\nVenc: 03-2028',
      'Nobivac DHPPi',
      [POLYVALENT],
      'A512B01'
    ],
    [
      'Vanguard® Plus 5 L4\nzoetis\nSer. 612345A\nExp 14MAR28',
      'Vanguard Plus 5 L4',
      [LEPTOSPIROSIS, POLYVALENT],
      '612345A'
    ],
    ['RABISIN\nFab 01/26\nLOTE\nL487213\nCAD 01/29', 'Rabisin', [RABIES], 'L487213'],
    ['Felocell 3\nPart.: 004/26 Venc.: MAR/28', 'Felocell 3', [TRIVALENT], '004/26'],
    ['N0BIVAC Rabia\nLot A207C14 Exp 11-2028', 'Nobivac Rabia', [RABIES], 'A207C14'],
    [
      'Canigen MHA2PPi/LR\nLote 8K2T',
      'Canigen MHA2PPi/LR',
      [LEPTOSPIROSIS, POLYVALENT, RABIES],
      '8K2T'
    ],
    ['Uso veterinario\nConservar entre 2 y 8 °C\nVence 05/2028', null, [], null],
    ['Nobivac DHPPi L: A512B01', 'Nobivac DHPPi', [POLYVALENT], 'A512B01'],
    ['Nobivac DHPPi\nL 487213', 'Nobivac DHPPi', [POLYVALENT], '487213'],
    ['Nobivac Myxo-RHD\nLote A1234', 'Nobivac', [], 'A1234'],
    ['Nobivac DHPPi\nLote A512\nRabisin\nLote L487', null, [], null],
    ['', null, [], null]
  ])('%j', (text, product, vaccineGroups, batch) => {
    expect(parseVaccineSticker(text)).toEqual({ product, vaccineGroups, batch })
  })
})

describe('vaccine groups', () => {
  const TEXTS_BY_GROUPS: [string[], string[]][] = [
    [
      [POLYVALENT],
      [
        'Nobivac Puppy DP',
        'Nobivac DHP',
        'Nobivac Canine 1-DAPPv',
        'Vanguard Plus 5',
        'Vanguard Plus CPV/CV',
        'Recombitek C4',
        'Recombitek C4/CV',
        'Canigen MHA2PPi',
        'Eurican DAPPi',
        'Eurican CHPPi2',
        'Nobivac DHPPl',
        'NOBIVAC DHPP1',
        'NOBI VAC\nDHPPi',
        'NobivacDHPPi',
        'VANGUARD PLUS S',
        'Recornbitek C4',
        'Nobivac R DHPPi',
        'NobivacR DHPPi',
        'Nobivac (R) DHPPi',
        'Nobivac DHPPi\nL',
        'Nobivac DHPPi\nLOTE\nL4',
        'Nobivac DHPPi\nReconstituir con Lepto o Rabia',
        'Nobivac DHPPi\nNobivac Diluyente'
      ]
    ],
    [
      [LEPTOSPIROSIS, POLYVALENT],
      [
        'Vanguard 5 L4',
        'Vanguard 5L4',
        'Vanguard Plus 5/CV-L',
        'Vanguard Plus 5\nL4',
        'Recombitek C6',
        'RECOMBITEK C6/CV',
        'Recombitek CG',
        'Canigen MHA2PPi/L',
        'Eurican DAPPi-Lmulti',
        'Nobivac DHPPi + L4',
        'Nobivac DA2PPvL'
      ]
    ],
    [
      [LEPTOSPIROSIS, POLYVALENT, RABIES],
      ['Eurican DAPPi-LR', 'Canigen MHA2PLR', 'Nobivac DHPPi+RL']
    ],
    [
      [LEPTOSPIROSIS],
      ['Nobivac Lepto', 'Nobivac L4', 'Canigen L', 'Canigen Pi/L', 'Nobivac LEPT0 1 mL']
    ],
    [
      [LEPTOSPIROSIS, RABIES],
      ['Nobivac RL', 'Eurican LR']
    ],
    [
      [RABIES],
      [
        'Defensor 1',
        'DEFENS0R 3',
        'Rabigen Mono',
        'Rabicán',
        'RAB1SIN',
        'RABlSlN',
        'Purevax Rabies',
        'Nobivac Rabia 1 mL',
        'Nobivac Rabia 1 D',
        'Canigen R'
      ]
    ],
    [[BORDETELLA], ['Nobivac KC', 'Bronchicine CAe']],
    [
      [TRIVALENT],
      [
        'Nobivac Tricat Trio',
        'Purevax RCP',
        'Purevax RCPCh',
        'Feligen CRP',
        'Feligen C R P',
        'Feligen R CP',
        'Felocell CVR-C',
        'FELOCELL 4',
        'Fe1ocell'
      ]
    ],
    [[LEUKEMIA], ['Leucogen', 'Purevax FeLV', 'Felocell FeLV', 'Nobivac Feline FeLV']],
    [
      [LEUKEMIA, TRIVALENT],
      ['Purevax RCP FeLV', 'Purevax RCPCh\nFeLV', 'Leucofeligen FeLV/RCP']
    ],
    [[TRIVALENT, RABIES], ['Feligen CRP/R']],
    [
      [],
      [
        'Nobivac',
        'Nobivac Pi',
        'Nobivac Diluyente',
        'Vanguard CV',
        'Vanguard 5 mL',
        'Purevax R CP',
        'Purevax RC',
        'Felocell FIP',
        'Vacuna hexavalente',
        'Defensoría del Pueblo',
        'Rabia'
      ]
    ]
  ]

  test.each(
    TEXTS_BY_GROUPS.flatMap(([groups, texts]) => texts.map((text) => [text, groups] as const))
  )('%j is %j', (text, groups) => {
    expect(parseVaccineSticker(text).vaccineGroups).toEqual(groups)
  })

  test('the groups are those of the catalog', () => {
    const groups = TEXTS_BY_GROUPS.flatMap(([entry]) => entry)

    expect(new Set(groups)).toEqual(new Set(loadCatalog().vaccine_groups.map(({ code }) => code)))
  })
})

describe('batch', () => {
  test.each([
    ['L0TE: a512b01', 'A512B01'],
    ['Lote No. 48721', '48721'],
    ['N° de lote: 48721', '48721'],
    ['Lote N°48721', '48721'],
    ['Lote/Lot: NO512', 'NO512'],
    ['Batch #B-2291', 'B-2291'],
    ['Serie\r\n\r\n612345A', '612345A'],
    ['Lote:A512B01Venc:03-2028', 'A512B01'],
    ['Lote A512B01/03-2028', 'A512B01'],
    ['Lot/Exp: A512B01 03/28', 'A512B01'],
    ['Exp/Lot: 03/28 A512B01', 'A512B01'],
    ['Lote:\nVenc:\nA512B01\n03-2028', 'A512B01'],
    ['Reg. ICA\nLote: A512B01', 'A512B01'],
    ['Lote:\nVenc: 03-2028', null],
    ['Venc:\nLote:\n0328\nA512B01', null],
    ['Lote:\nReg. ICA\n1234', null],
    ['LOTE\n1234-DB', null],
    ['LOTE\nO3/2O28', null],
    ['LOTE\n14 MAR 2028', null],
    ['Lote\nUso veterinario', null],
    ['La temperatura debe ser 2-8 °C', null],
    ['A512B01', null]
  ])('%j has the batch %j', (text, batch) => {
    expect(parseVaccineSticker(text).batch).toBe(batch)
  })
})

describe('several batches', () => {
  test('two stickers of one vaccine give its product and no batch', () => {
    expect(parseVaccineSticker('Rabisin\nLote: L470123\nRabisin\nLote: L590999')).toEqual({
      product: 'Rabisin',
      vaccineGroups: [RABIES],
      batch: null
    })
  })

  test.each([
    'Lote: L470123 Lote: L590999',
    'Lote:\nLote:\nL470123\nL590999',
    'Nobivac DHPPi\nLote A512\nDiluyente\nLote D100\nNobivac DHPPi\nLote A777',
    'Nobivac DHPPi\nLote A512\nNobivac DHPPi\nReconstituir con diluyente\nLote A777',
    'Nobivac DHPPi\nLote A512\nDiluyente\nNobivac DHPPi Lote A777'
  ])('%j is ambiguous', (text) => {
    expect(parseVaccineSticker(text).batch).toBeNull()
  })

  test('a repeated batch is read', () => {
    expect(parseVaccineSticker('Rabisin\nLote: L470123\nRabisin\nLot L470123').batch).toBe(
      'L470123'
    )
  })

  test.each([
    'Nobivac DHPPi\nLote A512\nDiluyente Lote D100',
    'Nobivac DHPPi\nLote A512\nLote diluyente: D100',
    'Nobivac DHPPi\nLote A512 Venc 03-2028\nNobivac Diluyente\nLote D100 Venc 05-2029',
    'Sterile diluent\nSer. D100\nVanguard Plus 5\nSer. A512'
  ])("%j has the vaccine's batch, not the diluent's", (text) => {
    expect(parseVaccineSticker(text).batch).toBe('A512')
  })
})

describe('properties', () => {
  const separator = fc.constantFrom(' ', ': ', '. ', '\n', ':\n')
  const createField = (labels: string[], value: fc.Arbitrary<string>) =>
    fc.tuple(fc.constantFrom(...labels), separator, value).map((parts) => parts.join(''))
  const otherFields = [
    createField(
      ['Reg. ICA', 'REG ICA No', 'Registro 1CA', 'ICA'],
      fc.stringMatching(/^[1-9]\d{3,4}(-DB|-MV| DB)?$/)
    ),
    createField(
      ['Venc', 'VENCE', 'Exp', 'CAD', 'Vto'],
      fc.stringMatching(
        /^((0[1-9]|1[012])[/.-](20)?[23]\d|[12]\d(MAR|DIC|OCT)[23]\d|203\d-0[1-9])$/
      )
    ),
    fc.constantFrom('Nobivac DHPPi', 'Rabisin', 'Uso veterinario')
  ]
  const createSticker = (...fields: fc.Arbitrary<string>[]) =>
    fc
      .tuple(...fields)
      .chain((values) => fc.shuffledSubarray(values, { minLength: values.length }))
      .chain((values) => fc.constantFrom(values.join('\n'), values.join(' ')))

  test('a registration or an expiry date never takes the place of an unread batch', () => {
    const sticker = createSticker(fc.constantFrom('Lote', 'LOTE:', 'Lot.', 'Ser.'), ...otherFields)

    fc.assert(
      fc.property(sticker, (text) => parseVaccineSticker(text).batch === null),
      PROPERTY_OPTIONS
    )
  })

  test('a labelled batch is found among the other fields in any order', () => {
    const sticker = createSticker(
      createField(['Lote', 'LOT', 'Ser'], fc.constant('A512B01')),
      ...otherFields
    )

    fc.assert(
      fc.property(sticker, (text) => parseVaccineSticker(text).batch === 'A512B01'),
      PROPERTY_OPTIONS
    )
  })

  test('no text throws', () => {
    const word = fc.constantFrom(
      'Lote',
      'Venc',
      'ICA',
      'Nobivac',
      'Feligen',
      'L',
      'R',
      '/',
      '\n',
      ' '
    )
    const text = fc
      .array(fc.oneof(word, fc.string({ unit: 'binary' })))
      .map((parts) => parts.join(''))

    fc.assert(
      fc.property(text, (value) => {
        expect(() => parseVaccineSticker(value)).not.toThrow()
      }),
      PROPERTY_OPTIONS
    )
  })
})
