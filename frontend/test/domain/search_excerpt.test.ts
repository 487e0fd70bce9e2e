import { findExcerpt } from '@/domain/search_excerpt'

const NOTES =
  'Llegó con otitis. Se hizo limpieza y una citología del oído, y quedó con gotas diarias.'

it('returns the words around the match, as they were written', () => {
  expect(findExcerpt(NOTES, 'Otitis', 'CITOLOGIA')).toBe(
    '…Se hizo limpieza y una citología del oído, y quedó con…'
  )
})

it.each(['otitis', '', 'radiografía'])('returns nothing for the query "%s"', (query) => {
  expect(findExcerpt(NOTES, 'Otitis', query)).toBe('')
})
