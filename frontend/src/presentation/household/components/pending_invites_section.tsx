import { useFocusEffect } from '@react-navigation/native'
import Mail from 'lucide-react-native/icons/mail'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isNetworkError } from '@/api/api_error'
import { radius } from '@/theme/tokens'

import { Banner } from '../../components/banner'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { SectionHeader } from '../../components/section_header'
import { Skeleton } from '../../components/skeleton'
import { describeError } from '../../errors/describe_error'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { usePendingInvites } from '../use_invites'
import { useMembershipText } from '../use_membership_text'

export function PendingInvitesSection(): ReactNode {
  const { t } = useTranslation(['household', 'common'])
  const navigation = useAppNavigation()
  const { formatDay } = useMembershipText()
  const { data: invites, error, refetch } = usePendingInvites()
  // The tab stays mounted while other owners create and cancel invites.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))

  if (isNetworkError(error)) return <Note icon={WifiOff} text={t('invites.offline')} />
  if (error) {
    return (
      <Banner
        tone="warning"
        title={t('invites.loadFailed')}
        message={describeError(error)}
        action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
      />
    )
  }
  if (!invites) return <Skeleton height={64} borderRadius={radius.card} />
  if (invites.length === 0) return null

  return (
    <>
      <SectionHeader title={t('invites.title')} />
      <MenuGroup>
        {invites.map(({ id, invitee_name, role, expires_at }) => (
          <MenuRow
            key={id}
            icon={Mail}
            tone="warning"
            title={invitee_name || t('invite.title')}
            subtitle={t('invites.summary', {
              role: t(`roles.${role}.name`),
              date: formatDay(expires_at)
            })}
            onPress={() => navigation.navigate('Invite', { inviteId: id })}
          />
        ))}
      </MenuGroup>
    </>
  )
}
