import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isPrimaryOwner, ROLES, sortMembers } from '@/domain/memberships'
import { useHousehold, useMembers } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { ActionCard } from '../../components/action_card'
import { MemberAvatar } from '../../components/member_avatar'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { SectionHeader } from '../../components/section_header'
import { Sheet } from '../../components/sheet'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { useMembershipText } from '../use_membership_text'
import { RoleSummary } from './role_summary'

export function MembersSection(): ReactNode {
  const { t } = useTranslation('household')
  const navigation = useAppNavigation()
  const { household, membership, isOwner } = useHousehold()
  const members = sortMembers(household, useMembers())
  const freeCount = usePlan().limits.members - members.length
  const { checkLimit } = useUpgradePrompt()
  const { describeRole, formatDay } = useMembershipText()
  const [isRolesSheetOpen, setIsRolesSheetOpen] = useState(false)
  const invitation = useAction(async () => {
    if (await checkLimit('members', members.length + 1)) navigation.navigate('InviteForm')
  })

  return (
    <>
      <SectionHeader
        title={t('members.title')}
        action={{ label: t('members.aboutRoles'), onPress: () => setIsRolesSheetOpen(true) }}
      />
      <MenuGroup>
        {members.map((member) => {
          const { id, display_name: name, ends_at } = member
          const isSelf = id === membership.id
          const isEditable = isOwner && !isSelf && !isPrimaryOwner(household, member)
          const endText = ends_at && t('membership.until', { date: formatDay(ends_at) })
          return (
            <MenuRow
              key={id}
              leading={<MemberAvatar name={name} />}
              title={isSelf ? t('members.self', { name }) : name}
              subtitle={[describeRole(household, member), endText].filter(Boolean).join(' · ')}
              onPress={
                isEditable ? () => navigation.navigate('Member', { membershipId: id }) : undefined
              }
            />
          )
        })}
      </MenuGroup>
      {isOwner && (
        <ActionCard
          icon={UserPlus}
          title={t('members.invite')}
          subtitle={freeCount > 0 ? t('members.room', { count: freeCount }) : t('members.noRoom')}
          onPress={invitation.run}
        />
      )}
      <Sheet
        isOpen={isRolesSheetOpen}
        onClose={() => setIsRolesSheetOpen(false)}
        title={t('members.rolesTitle')}
      >
        <View>
          {ROLES.map((role) => (
            <RoleSummary key={role} role={role} />
          ))}
        </View>
        <Note text={t('members.primaryOwnerNote')} />
      </Sheet>
    </>
  )
}
