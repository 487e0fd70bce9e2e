import fc from 'fast-check'

import { formatPhoneNumber, parsePhoneNumber } from '@/domain/phone_number'

const SEED = { seed: 57 }
const mobileNumbers = fc.stringMatching(/^3(00|10|15|20)[2-9]\d{6}$/)

describe('parsePhoneNumber', () => {
  it.each([
    ['310 555 0142', '+573105550142'],
    ['(601) 555-0142', '+576015550142'],
    ['+57 310-5550142', '+573105550142'],
    ['57 310 555 0142', '+573105550142'],
    ['310.555.0142', '+573105550142'],
    ['Cel: 310 555 0142', '+573105550142'],
    ['\u202a+57\u00a0310\u200e 5550142\u202c', '+573105550142'],
    ['+34 612 345 678', '+34612345678'],
    ['555 0142', null],
    ['310 555 014', null],
    ['310 555 0142 - 601 555 0142', null],
    ['urgencias', null],
    ['', null]
  ])('parses %j in Colombia as %j', (text, expected) => {
    expect(parsePhoneNumber(text, 'CO')).toBe(expected)
  })

  it('accepts an international number when the country is unknown', () => {
    expect(parsePhoneNumber('+57 310 555 0142', 'ZZ')).toBe('+573105550142')
  })

  it('ignores separators between digits', () => {
    const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0'), { minLength: 10 })
    fc.assert(
      fc.property(mobileNumbers, separators, (digits, separatorList) => {
        const text = [...digits].map((digit, index) => digit + separatorList[index]).join('')
        expect(parsePhoneNumber(text, 'CO')).toBe(`+57${digits}`)
      }),
      SEED
    )
  })

  it('returns null or an E.164 number for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(String(parsePhoneNumber(text, 'CO'))).toMatch(/^(null|\+\d{7,15})$/)
      }),
      SEED
    )
  })
})

describe('formatPhoneNumber', () => {
  it('keeps the prefix of a foreign number', () => {
    expect(formatPhoneNumber('+34612345678', 'CO')).toBe('+34 612 34 56 78')
  })

  it('returns text that parses to the same number', () => {
    fc.assert(
      fc.property(mobileNumbers, fc.constantFrom('CO', 'ES', 'MX'), (digits, country) => {
        const text = formatPhoneNumber(`+57${digits}`, country)
        expect(parsePhoneNumber(text, country)).toBe(`+57${digits}`)
      }),
      SEED
    )
  })
})
