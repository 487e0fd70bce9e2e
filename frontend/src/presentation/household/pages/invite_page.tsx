import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { useConfirm } from '../../components/use_confirm'
import { useSnackbar } from '../../components/use_snackbar'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { useMemberName } from '../../records/use_member_name'
import { InviteLinkCard } from '../components/invite_link_card'
import { MembershipTerms } from '../components/membership_terms'
import { useInvite, useInviteActions } from '../use_invites'

export function InvitePage({ route, navigation }: PageProps<'Invite'>): ReactNode {
  const { inviteId } = route.params
  const { t } = useTranslation(['household', 'common'])
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const getMemberName = useMemberName()
  const { data: invite, error, isPending, refetch } = useInvite(inviteId)
  const { cancelInvite } = useInviteActions()

  const cancellation = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('invite.cancelTitle'),
      message: t('invite.cancelMessage'),
      confirmLabel: t('invite.cancel'),
      cancelLabel: t('invite.keep'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await cancelInvite(inviteId)
    if (navigation.isFocused()) navigation.goBack()
    showSnackbar({ message: t('refusals.invite_cancelled') })
  })

  return (
    <Page
      title={
        invite?.invitee_name
          ? t('invite.titleFor', { name: invite.invitee_name })
          : t('invite.title')
      }
      onRefresh={refetch}
    >
      <LoadBoundary state={{ isLoading: isPending, error, retry: () => void refetch() }}>
        {invite?.status === 'pending' && (
          <>
            <InviteLinkCard invite={invite} />
            <MembershipTerms
              title={t('invite.joinsAs')}
              role={invite.role}
              endsAt={invite.membership_ends_at}
            />
            <Button
              variant="dangerText"
              icon={X}
              label={t('invite.cancel')}
              isLoading={cancellation.isRunning}
              onPress={cancellation.run}
            />
          </>
        )}
        {invite && invite.status !== 'pending' && (
          <EmptyState
            illustration={invite.status === 'used' ? 'members' : 'links'}
            title={
              invite.status === 'used'
                ? t('invite.accepted', { name: getMemberName(invite.used_by) })
                : t(`refusals.invite_${invite.status}`)
            }
            message={t('invite.closedMessage')}
            action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </LoadBoundary>
    </Page>
  )
}
