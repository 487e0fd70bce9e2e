import { useTranslation } from 'react-i18next'

import { useAccount } from '@/sync/hooks/use_account'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'

import { useSnackbar } from '../components/use_snackbar'
import { useAppNavigation } from '../navigation/use_app_navigation'
import { EXITING_HOUSEHOLD_ID } from './household_preferences'

interface ExitOptions {
  sendRequest(): Promise<unknown>
  successMessage: string
  /** How many screens to close afterwards. */
  screenCount: number
}

interface HouseholdExit {
  /** Says how many unsent edits the exit discards; null when there are none. */
  unsentEditsWarning: string | null
  exitHousehold(options: ExitOptions): Promise<void>
}

/** What leaving and deleting a household share: afterwards nothing of it stays on the phone. */
export function useExitHousehold(householdId: string): HouseholdExit {
  const { t } = useTranslation('household')
  const navigation = useAppNavigation()
  const showSnackbar = useSnackbar()
  const { engine, preferences } = useAccount()
  const { replica } = engine
  const count = useOutboxEdits().filter((edit) => edit.householdId === householdId).length

  async function exitHousehold(options: ExitOptions): Promise<void> {
    // The socket can report the loss before the response arrives.
    await preferences.setValue(EXITING_HOUSEHOLD_ID, householdId)
    try {
      await options.sendRequest()
    } catch (error) {
      await preferences.setValue(EXITING_HOUSEHOLD_ID, null)
      throw error
    }
    if (navigation.isFocused()) navigation.pop(options.screenCount)
    await replica.outbox.remove(
      replica.outbox.listEdits().filter((edit) => edit.householdId === householdId)
    )
    await replica.setHouseholds(
      replica.cursors.listHouseholdIds().filter((id) => id !== householdId)
    )
    showSnackbar({ message: options.successMessage })
  }

  return { unsentEditsWarning: count > 0 ? t('exit.unsentEdits', { count }) : null, exitHousehold }
}
