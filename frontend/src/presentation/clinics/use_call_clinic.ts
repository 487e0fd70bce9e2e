import { setStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'

import { formatPhoneNumber } from '@/domain/phone_number'
import type { Clinic } from '@/domain/records'
import { useDevice } from '@/platform/device_context'
import { useHousehold } from '@/sync/hooks/use_household'

import { useConfirm } from '../components/use_confirm'

/** Returns a function that opens the dialer, or shows the number on a device that has none. */
export function useCallClinic(): (clinic: Clinic) => Promise<void> {
  const { t } = useTranslation(['clinics', 'common'])
  const { links } = useDevice()
  const { country } = useHousehold().household
  const confirm = useConfirm()

  return async ({ name, phone }) => {
    try {
      await links.openUrl(`tel:${phone}`)
    } catch {
      const shouldCopy = await confirm({
        title: t('call.failedTitle'),
        message: t('call.failedMessage', { name, phone: formatPhoneNumber(phone, country) }),
        confirmLabel: t('call.copy'),
        cancelLabel: t('common:actions.close')
      })
      if (shouldCopy) await setStringAsync(phone)
    }
  }
}
