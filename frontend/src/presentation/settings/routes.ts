import { defineScreen, type ScreenDefinition, type Stage } from '../navigation/screen_definition'
import { AccountPage } from './pages/account_page'
import { DeleteAccountPage } from './pages/delete_account_page'
import { DisplayNamePage } from './pages/display_name_page'
import { ExportPage } from './pages/export_page'
import { FeedbackPage } from './pages/feedback_page'
import { NotificationsPage } from './pages/notifications_page'

export type SettingsRoutes = {
  Account: undefined
  DisplayName: undefined
  Notifications: undefined
  Feedback: undefined
  Export: undefined
  DeleteAccount: undefined
}

const ACCOUNT_STAGES: Stage[] = ['household', 'no_household']

export const SETTINGS_SCREENS: ScreenDefinition[] = [
  defineScreen('Account', AccountPage, ['no_household']),
  defineScreen('DisplayName', DisplayNamePage, ACCOUNT_STAGES),
  defineScreen('Notifications', NotificationsPage),
  defineScreen('Feedback', FeedbackPage, ACCOUNT_STAGES),
  defineScreen('Export', ExportPage, ACCOUNT_STAGES),
  defineScreen('DeleteAccount', DeleteAccountPage, ACCOUNT_STAGES)
]
