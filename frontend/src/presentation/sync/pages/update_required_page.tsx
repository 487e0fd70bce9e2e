import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import type { ErrorBody } from '@/api/api_error'
import { useDevice } from '@/platform/device_context'

import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import { EmergencySummary } from '../components/emergency_summary'

interface UpdateRequiredPageProps {
  error: ErrorBody
  hasHousehold: boolean
}

/** Blocks the app below the minimum version, leaving only what an emergency needs. */
export function UpdateRequiredPage({ error, hasHousehold }: UpdateRequiredPageProps): ReactNode {
  const { t } = useTranslation('sync')
  const { links } = useDevice()
  const storeUrl =
    Platform.OS === 'ios' ? error.details?.store_url_ios : error.details?.store_url_android
  const openStore = useAction(() => links.openUrl(storeUrl ?? ''))

  return (
    <Page leading="none" title="AlPelo">
      <EmptyState
        illustration="update"
        title={t('update.title')}
        message={t('update.message')}
        action={{ label: t('update.action'), onPress: openStore.run }}
      />
      {hasHousehold && <EmergencySummary />}
    </Page>
  )
}
