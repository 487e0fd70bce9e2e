import { toZonedInstant } from '@/domain/zoned_time'

const { DateTimeFormat } = Intl

afterEach(() => jest.restoreAllMocks())

test.each(['00:30', '08:00', '12:00', '20:00'])(
  'converts %s when the system forces a 12-hour clock',
  (time) => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hour12: true })
      )

    expect(toZonedInstant('2027-01-14', time, 'America/Bogota')).toBe(
      Date.parse(`2027-01-14T${time}:00-05:00`)
    )
  }
)
