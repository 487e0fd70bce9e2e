import { useActivePets } from '@/sync/hooks/use_household'

import { useAppNavigation } from '../navigation/use_app_navigation'
import { useUpgradePrompt } from '../plans/use_upgrade_prompt'

/** Returns a handler that opens the pet form, or the upgrade prompt at the plan's limit. */
export function useAddPet(): () => Promise<void> {
  const navigation = useAppNavigation()
  const activePets = useActivePets()
  const { checkLimit } = useUpgradePrompt()
  return async () => {
    if (await checkLimit('active_pets', activePets.length + 1)) navigation.navigate('PetForm')
  }
}
