import { useAccount } from '@/sync/hooks/use_account'
import { useSelectHousehold } from '@/sync/hooks/use_household'

import { useAppNavigation } from '../navigation/use_app_navigation'

interface HouseholdOpener {
  /** Downloads and selects a household that the user has just created or joined. */
  loadHousehold(householdId: string): Promise<void>
  showHome(): void
}

export function useOpenHousehold(): HouseholdOpener {
  const navigation = useAppNavigation()
  const { engine } = useAccount()
  const selectHousehold = useSelectHousehold()

  return {
    async loadHousehold(householdId) {
      await engine.pullHousehold(householdId)
      await selectHousehold(householdId)
    },
    showHome() {
      // The user's first household changes the stage, which has already replaced this screen.
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' })
    }
  }
}
