import { useEffect } from 'react'

import type { NotificationTarget } from '@/domain/notification'
import { useDevice } from '@/platform/device_context'
import { useSelectHousehold } from '@/sync/hooks/use_household'

import { useAppNavigation } from '../navigation/use_app_navigation'

/** Opens the item of a tapped notification, in its own household. */
export function useNotificationPresses(): void {
  const { notifications } = useDevice()
  const navigation = useAppNavigation()
  const selectHousehold = useSelectHousehold()

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
      if (target.householdId) void selectHousehold(target.householdId)
      if (target.kind === 'dose') {
        navigation.navigate('Dose', { petId: target.petId, doseId: target.doseId })
      } else if (target.kind === 'due_item') {
        const { recordType, petId, recordId } = target
        navigation.navigate('RecordDetail', { recordType, petId, recordId })
      } else {
        navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
      }
    }
    return notifications.subscribeToPresses(openTarget)
  }, [notifications, navigation, selectHousehold])
}
