import { defineScreen, type ScreenDefinition, type Stage } from '../navigation/screen_definition'
import { AcceptInvitePage } from './pages/accept_invite_page'
import { DeleteHouseholdPage } from './pages/delete_household_page'
import { HouseholdFormPage } from './pages/household_form_page'
import { HouseholdSettingsPage } from './pages/household_settings_page'
import { HouseholdSetupPage } from './pages/household_setup_page'
import { InviteFormPage } from './pages/invite_form_page'
import { InvitePage } from './pages/invite_page'
import { InviteScannerPage } from './pages/invite_scanner_page'
import { JoinHouseholdPage } from './pages/join_household_page'
import { MemberPage } from './pages/member_page'
import { TransferHouseholdPage } from './pages/transfer_household_page'

export type HouseholdRoutes = {
  HouseholdSetup: undefined
  HouseholdForm: { householdId?: string }
  HouseholdSettings: { householdId: string }
  TransferHousehold: { householdId: string }
  DeleteHousehold: { householdId: string }
  JoinHousehold: undefined
  InviteScanner: undefined
  AcceptInvite: { token: string }
  InviteForm: undefined
  Invite: { inviteId: string }
  Member: { membershipId: string }
}

const JOINING_STAGES: Stage[] = ['no_household', 'household']

export const HOUSEHOLD_SCREENS: ScreenDefinition[] = [
  defineScreen('HouseholdSetup', HouseholdSetupPage, ['no_household']),
  defineScreen('HouseholdForm', HouseholdFormPage, JOINING_STAGES),
  defineScreen('JoinHousehold', JoinHouseholdPage, JOINING_STAGES),
  defineScreen('InviteScanner', InviteScannerPage, JOINING_STAGES),
  defineScreen('AcceptInvite', AcceptInvitePage, JOINING_STAGES),
  defineScreen('HouseholdSettings', HouseholdSettingsPage),
  defineScreen('TransferHousehold', TransferHouseholdPage),
  defineScreen('DeleteHousehold', DeleteHouseholdPage),
  defineScreen('InviteForm', InviteFormPage),
  defineScreen('Invite', InvitePage),
  defineScreen('Member', MemberPage)
]
