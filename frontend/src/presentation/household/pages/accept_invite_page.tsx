import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useUser } from '@/sync/hooks/use_account'
import { useDevicePreference } from '@/sync/hooks/use_preference'
import { useApi } from '@/sync/hooks/use_runtime'

import { Button } from '../../components/button'
import { playHaptic } from '../../components/haptics'
import { Illustration } from '../../components/illustrations/illustration'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { PageIntro } from '../../components/page_intro'
import { SkeletonList } from '../../components/skeleton_list'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { InviteRefusal } from '../components/invite_refusal'
import { MembershipTerms } from '../components/membership_terms'
import { PENDING_INVITE_TOKEN } from '../household_preferences'
import { useOpenHousehold } from '../use_open_household'

export function AcceptInvitePage({ route, navigation }: PageProps<'AcceptInvite'>): ReactNode {
  const body = { token: route.params.token }
  const { t } = useTranslation(['household', 'common'])
  const api = useApi()
  const user = useUser()
  const showSnackbar = useSnackbar()
  const { loadHousehold, showHome } = useOpenHousehold()
  const [, setPendingToken] = useDevicePreference(PENDING_INVITE_TOKEN)
  const { run: forgetLink } = useAction(() => setPendingToken(null))
  const preview = useQuery({
    queryKey: ['invite_preview', body],
    queryFn: () => api.request('post', '/invites/preview', { body })
  })

  // A restart or a change of stage keeps the link. Only closing the page or joining forgets it.
  useEffect(() => navigation.addListener('beforeRemove', forgetLink), [navigation, forgetLink])

  async function openHousehold(householdId: string): Promise<void> {
    await setPendingToken(null)
    await loadHousehold(householdId)
    showHome()
  }

  const opening = useAction(openHousehold)
  const acceptance = useAction(async (householdName: string) => {
    const membership = await api
      .request('post', '/invites/accept', { body })
      .catch(async (error) => {
        // The preview gets the same refusal, and shows it as the page's state.
        if ((await preview.refetch()).isSuccess) throw error
      })
    if (!membership) return
    await openHousehold(membership.household_id)
    playHaptic('success')
    showSnackbar({ message: t('accept.joined', { name: householdName }) })
  })

  if (!preview.isSuccess) {
    return (
      <Page title={t('invite.title')} leading="close">
        {preview.isError && !preview.isFetching ? (
          <InviteRefusal
            error={preview.error}
            onRetry={() => void preview.refetch()}
            onOpenHousehold={opening.run}
          />
        ) : (
          <SkeletonList />
        )}
      </Page>
    )
  }
  const { household_name, inviter_name, role, membership_ends_at } = preview.data
  return (
    <Page
      title={t('invite.title')}
      leading="close"
      footer={
        <Button
          label={t('accept.join')}
          isLoading={acceptance.isRunning}
          onPress={() => acceptance.run(household_name)}
        />
      }
    >
      <PageIntro
        picture={<Illustration name="members" />}
        title={household_name}
        message={t('accept.invitedBy', { name: inviter_name })}
      />
      <MembershipTerms title={t('membership.yourRole')} role={role} endsAt={membership_ends_at} />
      <Note text={t('accept.visibleName', { name: user.display_name })} />
    </Page>
  )
}
