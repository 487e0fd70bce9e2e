import { listCompletableCheckups, listOpenCheckups } from '@/domain/checkups'

import { buildVisit } from '../support/row_builders'

it('lists open check-ups by due date', () => {
  const visits = [buildVisit({ next_on: '2027-03-01' }), buildVisit({ next_on: '2027-02-01' })]
  expect(listOpenCheckups(visits)).toEqual([visits[1], visits[0]])
})

it.each([{ next_on: null }, { is_dismissed: true }, { is_checkup_completed: true }])(
  'does not count a visit with %o as open',
  (fields) => {
    expect(listOpenCheckups([buildVisit({ next_on: '2027-02-01', ...fields })])).toEqual([])
  }
)

it('does not let a backdated visit complete a check-up that was set later', () => {
  const visit = buildVisit({ on: '2027-01-10', next_on: '2027-02-01' })
  expect(listCompletableCheckups([visit], '2027-01-09')).toEqual([])
})
