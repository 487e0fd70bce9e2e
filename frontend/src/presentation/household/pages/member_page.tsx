import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toEndDate, toMembershipEnd } from '@/domain/memberships'
import { useAccount } from '@/sync/hooks/use_account'
import { useHousehold, useMembers } from '@/sync/hooks/use_household'
import { useApi } from '@/sync/hooks/use_runtime'

import { FormPage } from '../../components/form/form_page'
import { MemberAvatar } from '../../components/member_avatar'
import { PageIntro } from '../../components/page_intro'
import { useConfirm } from '../../components/use_confirm'
import { useSnackbar } from '../../components/use_snackbar'
import type { PageProps } from '../../navigation/screen_definition'
import { MembershipFields } from '../components/membership_fields'
import { OnlineOnlyBanner } from '../components/online_only_banner'
import { MEMBERSHIP_FORM_SCHEMA, type MembershipFormValues } from '../membership_form_schema'
import { useMembershipText } from '../use_membership_text'
import { NoAccessPage } from './no_access_page'

/** Changes of access need a connection, so that an owner knows when they have taken effect. */
export function MemberPage({ route }: PageProps<'Member'>): ReactNode {
  const path = { id: route.params.membershipId }
  const { t } = useTranslation(['household', 'common'])
  const api = useApi()
  const { replica } = useAccount().engine
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const { formatDay } = useMembershipText()
  const { isOwner } = useHousehold()
  // The form keeps the row that it opened with, also while the removal closes it.
  const [member] = useState(useMembers().find(({ id }) => id === path.id))

  if (!isOwner) return <NoAccessPage reason="ownersOnly" />
  if (!member) return <NoAccessPage reason="memberGone" />
  const name = member.display_name
  const initialValues = { role: member.role, end_date: member.ends_at && toEndDate(member.ends_at) }

  async function saveMember({ role, end_date }: MembershipFormValues): Promise<void> {
    const body = {
      ...(role !== initialValues.role && { role }),
      ...(end_date !== initialValues.end_date && { ends_at: toMembershipEnd(end_date) })
    }
    const row = await api.request('patch', '/memberships/{id}', { path, body })
    await replica.storeRow('memberships', row)
  }

  async function removeMember(): Promise<void | false> {
    const isConfirmed = await confirm({
      title: t('member.removeTitle', { name }),
      message: t('member.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true
    })
    if (!isConfirmed) return false
    const row = await api.request('delete', '/memberships/{id}', { path })
    await replica.storeRow('memberships', row)
    showSnackbar({ message: t('member.removed', { name }) })
  }

  return (
    <FormPage<MembershipFormValues>
      title={t('member.title')}
      submitLabel={t('common:actions.save')}
      initialValues={initialValues}
      validationSchema={MEMBERSHIP_FORM_SCHEMA}
      onSubmit={saveMember}
      deleteAction={{ label: t('member.remove'), onDelete: removeMember }}
    >
      <OnlineOnlyBanner />
      <PageIntro
        picture={<MemberAvatar name={name} size={64} />}
        title={name}
        message={t('member.joined', { date: formatDay(member.joined_at) })}
      />
      <MembershipFields />
    </FormPage>
  )
}
