import { agenda } from './resources/agenda'
import { auth } from './resources/auth'
import { book } from './resources/book'
import { camera } from './resources/camera'
import { clinics } from './resources/clinics'
import { common } from './resources/common'
import { dewormings } from './resources/dewormings'
import { documents } from './resources/documents'
import { expenses } from './resources/expenses'
import { feeding } from './resources/feeding'
import { home } from './resources/home'
import { household } from './resources/household'
import { pets } from './resources/pets'
import { plans } from './resources/plans'
import { records } from './resources/records'
import { reminders } from './resources/reminders'
import { reports } from './resources/reports'
import { settings } from './resources/settings'
import { stamps } from './resources/stamps'
import { sticker } from './resources/sticker'
import { sync } from './resources/sync'
import { timeline } from './resources/timeline'
import { treatments } from './resources/treatments'
import { vaccines } from './resources/vaccines'
import { vetLinks } from './resources/vet_links'
import { visits } from './resources/visits'
import { weights } from './resources/weights'

export const namespaces = {
  agenda,
  auth,
  book,
  camera,
  clinics,
  common,
  dewormings,
  documents,
  expenses,
  feeding,
  home,
  household,
  pets,
  plans,
  records,
  reminders,
  reports,
  settings,
  stamps,
  sticker,
  sync,
  timeline,
  treatments,
  vaccines,
  vet_links: vetLinks,
  visits,
  weights
}
