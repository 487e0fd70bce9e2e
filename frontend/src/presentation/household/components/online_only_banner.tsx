import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsOffline } from '@/sync/hooks/use_runtime'

import { Banner } from '../../components/banner'

/** Warns, while offline, that the page's action is not queued as record edits are. */
export function OnlineOnlyBanner(): ReactNode {
  const { t } = useTranslation('household')
  return useIsOffline() && <Banner tone="warning" icon={WifiOff} message={t('onlineOnly')} />
}
