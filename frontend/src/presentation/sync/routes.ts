import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { FirstSyncPage } from './pages/first_sync_page'
import { PendingEditsPage } from './pages/pending_edits_page'

export type SyncRoutes = {
  FirstSync: undefined
  PendingEdits: undefined
  UpdateRequired: undefined
}

export const SYNC_SCREENS: ScreenDefinition[] = [
  defineScreen('FirstSync', FirstSyncPage, ['first_sync']),
  defineScreen('PendingEdits', PendingEditsPage, ['household', 'no_household'])
]
