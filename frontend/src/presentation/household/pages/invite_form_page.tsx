import Users from 'lucide-react-native/icons/users'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toMembershipEnd } from '@/domain/memberships'
import { useHousehold, useMembers } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { Banner } from '../../components/banner'
import { FormCard } from '../../components/form/form_card'
import { FormPage } from '../../components/form/form_page'
import { createOptionalNameRule } from '../../components/form/form_rules'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/screen_definition'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { MembershipFields } from '../components/membership_fields'
import { OnlineOnlyBanner } from '../components/online_only_banner'
import { MEMBERSHIP_FORM_SCHEMA, type MembershipFormValues } from '../membership_form_schema'
import { useInviteActions } from '../use_invites'
import { NoAccessPage } from './no_access_page'

interface InviteFormValues extends MembershipFormValues {
  invitee_name: string
}

const VALIDATION_SCHEMA = MEMBERSHIP_FORM_SCHEMA.shape({ invitee_name: createOptionalNameRule() })
const INITIAL_VALUES: InviteFormValues = { invitee_name: '', role: 'recorder', end_date: null }

export function InviteFormPage({ navigation }: PageProps<'InviteForm'>): ReactNode {
  const { t } = useTranslation('household')
  const { household, isOwner } = useHousehold()
  const [householdId] = useState(household.id)
  const freeCount = usePlan().limits.members - useMembers().length
  const { createInvite } = useInviteActions()
  const { promptForError } = useUpgradePrompt()
  const inviteIdRef = useRef('')

  async function saveInvite({ end_date, ...fields }: InviteFormValues): Promise<void | false> {
    try {
      const invite = await createInvite({
        ...fields,
        household_id: householdId,
        membership_ends_at: toMembershipEnd(end_date)
      })
      inviteIdRef.current = invite.id
    } catch (error) {
      if (await promptForError(error)) return false
      throw error
    }
  }

  if (household.id !== householdId) return <NoAccessPage reason="householdGone" />
  if (!isOwner) return <NoAccessPage reason="ownersOnly" />
  return (
    <FormPage
      title={t('members.invite')}
      submitLabel={t('inviteForm.create')}
      initialValues={INITIAL_VALUES}
      validationSchema={VALIDATION_SCHEMA}
      onSubmit={saveInvite}
      onSaved={() => navigation.replace('Invite', { inviteId: inviteIdRef.current })}
    >
      <OnlineOnlyBanner />
      <Banner
        icon={Users}
        message={freeCount > 0 ? t('members.room', { count: freeCount }) : t('members.noRoom')}
      />
      <FormCard>
        <TextField
          name="invitee_name"
          label={t('inviteForm.name')}
          placeholder={t('inviteForm.namePlaceholder')}
          hint={t('inviteForm.nameHint')}
          autoCapitalize="words"
        />
      </FormCard>
      <MembershipFields />
    </FormPage>
  )
}
