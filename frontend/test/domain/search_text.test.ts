import { matchesQuery, normalizeText } from '@/domain/search_text'

describe('search text', () => {
  it('removes case, accents and repeated spaces', () => {
    expect(normalizeText('  Vacuna   ANTIRRÁBICA ')).toBe('vacuna antirrabica')
  })

  it('matches the words of a query in any order', () => {
    expect(matchesQuery('Clínica San Martín', 'martin clinica')).toBe(true)
  })

  it('does not match when one word is missing', () => {
    expect(matchesQuery('Clínica San Martín', 'clinica norte')).toBe(false)
  })
})
