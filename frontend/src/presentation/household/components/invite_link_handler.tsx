import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevicePreference } from '@/sync/hooks/use_preference'

import { useSnackbar } from '../../components/use_snackbar'
import type { Stage } from '../../navigation/screen_definition'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { PENDING_INVITE_TOKEN } from '../household_preferences'

interface InviteLinkHandlerProps {
  stage: Stage
}

/** Opens the stored invite link as soon as the user has an account that can accept it. */
export function InviteLinkHandler({ stage }: InviteLinkHandlerProps): ReactNode {
  const { t } = useTranslation('household')
  const navigation = useAppNavigation()
  const showSnackbar = useSnackbar()
  const [token] = useDevicePreference(PENDING_INVITE_TOKEN)

  useEffect(() => {
    if (token && (stage === 'no_household' || stage === 'household')) {
      navigation.navigate('AcceptInvite', { token })
    }
  }, [token, stage, navigation])

  useEffect(() => {
    if (token && stage === 'signed_out') showSnackbar({ message: t('accept.signInFirst') })
  }, [token, stage, showSnackbar, t])

  return null
}
