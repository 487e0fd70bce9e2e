import { addToDate, toCalendarDate } from '@/domain/calendar_date'

import { buildUser } from './account_store'
import { MemoryServer } from './memory_server'
import { SAMPLE_HOUSEHOLD_ID, SAMPLE_PET_ID } from './record_defaults'

const server = new MemoryServer()
const user = buildUser()
const today = toCalendarDate(new Date())

server.accounts.users.set(user.id, user)
server.accounts.on('code', (email, code) => console.log(`Sign-in code for ${email}: ${code}`))
server.records.putRow('households', { id: SAMPLE_HOUSEHOLD_ID })
server.records.putRow('memberships', {})
server.records.putRow('clinics', { emergency: true })
server.records.putRow('pets', { id: SAMPLE_PET_ID, allergies: ['Penicilina'] })
server.records.putRow('vaccines', {
  schedule_code: 'rabies',
  given_on: addToDate(today, -11, 'month'),
  suggested_next: addToDate(today, 1, 'month')
})

void server.start(Number(process.env.API_PORT), '0.0.0.0').then(() => {
  console.log(`Demo login: ${user.email}. All data is lost when this server stops.`)
})
