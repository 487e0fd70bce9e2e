import { findCode, hasEmailShape, normalizeEmail, parseCodeInput } from '@/domain/sign_in_input'

test.each([
  ['048213', '048213'],
  [' 048 213\n', '048213'],
  ['048-213', '048213'],
  ['Vence en 10 minutos: 048213.', '048213'],
  ['3001234567', null],
  ['04821', null]
])('findCode(%j) is %j', (text, expected) => {
  expect(findCode(text)).toBe(expected)
})

test.each([
  ['typing a digit', '048', '04', '048'],
  ['typing a letter', '04a', '04', '04'],
  ['deleting a digit', '04821', '048213', '04821'],
  ['typing a seventh digit', '0482139', '048213', '048213'],
  ['pasting a code after two digits', '99048213', '99', '048213'],
  ['pasting the subject line', '048213 es tu código de AlPelo', '', '048213']
])('parseCodeInput handles %s', (_, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected)
})

test('normalizeEmail removes case, outer spaces and invisible characters', () => {
  expect(normalizeEmail('\u202A Camila@Example.com\u00A0\u200B')).toBe('camila@example.com')
})

test.each([
  ['camila+toby@correo.com.co', true],
  ['camila@gmail', false],
  ['camila@gmail..com', false],
  ['camila rios@gmail.com', false],
  ['', false]
])('hasEmailShape(%j) is %j', (email, expected) => {
  expect(hasEmailShape(email)).toBe(expected)
})
