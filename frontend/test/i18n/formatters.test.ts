import { createFormatters } from '@/i18n/formatters'

const TODAY = '2027-01-10'
const spanish = createFormatters('es')
const english = createFormatters('en')

describe('formatters', () => {
  it.each([
    ['2026-01-07', 'short', '7 ene 2026', 'Jan 7, 2026'],
    ['2027-03-01', 'long', '1 de marzo de 2027', 'March 1, 2027'],
    ['2027-01-14', 'weekday', 'jueves 14 de enero', 'Thursday, January 14']
  ] as const)('formats %s in the %s style', (date, style, ...expected) => {
    expect([spanish.formatDate(date, style), english.formatDate(date, style)]).toEqual(expected)
  })

  it('names a date near today', () => {
    expect(spanish.formatDateNearToday(TODAY, TODAY)).toBe('Hoy, 10 ene')
  })

  it.each([
    ['08:04', '8:04 a. m.'],
    ['00:00', '12:00 a. m.'],
    ['12:30:00', '12:30 p. m.'],
    [new Date('2027-01-11T01:00:00Z'), '8:00 p. m.']
  ])('formats the time %s without a breakable space', (time, expected) => {
    expect(spanish.formatTime(time)).toBe(expected.replaceAll(' ', '\u00a0'))
  })

  it.each([
    ['2027-01-11', 'mañana'],
    ['2027-01-14', 'en 4 días'],
    ['2027-01-07', 'hace 3 días'],
    ['2026-09-01', 'hace 4 meses'],
    ['2028-01-10', 'en 1 año']
  ])('describes %s relative to today', (date, expected) => {
    expect(spanish.formatRelativeDays(date, TODAY)).toBe(expected)
  })

  it.each([
    ['2027-01-09', '1 día'],
    ['2026-11-08', '9 semanas'],
    ['2026-05-10', '8 meses'],
    ['2023-01-11', '3 años']
  ])('formats the age of a pet born on %s', (birthDate, expected) => {
    expect(spanish.formatAge(birthDate, TODAY)).toBe(expected)
  })

  it.each([
    [12.4, '12,4', '12.4'],
    [1234.567, '1.234,57', '1,234.57'],
    [-0.001, '0', '0'],
    [-120, '-120', '-120']
  ])('formats the decimal %d', (value, ...expected) => {
    expect([spanish.formatDecimal(value), english.formatDecimal(value)]).toEqual(expected)
  })

  it('formats pesos', () => {
    expect(spanish.formatCop(1250000)).toBe('$\u00a01.250.000')
  })

  it('formats a file size', () => {
    expect(spanish.formatFileSize(1.5 * 1024 ** 2)).toBe('1,5\u00a0MB')
  })

  it.each([
    [['Toby'], 'Toby'],
    [['Toby', 'Luna', 'Copo'], 'Toby, Luna y Copo'],
    [['Toby', 'Iris'], 'Toby e Iris'],
    [['agua', 'hielo'], 'agua y hielo']
  ])('joins %j', (items, expected) => {
    expect(spanish.formatList(items)).toBe(expected)
  })
})
