import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Role } from '@/domain/records'

import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { useMembershipText } from '../use_membership_text'
import { RoleSummary } from './role_summary'

interface MembershipTermsProps {
  title: string
  role: Role
  endsAt: string | null
}

export function MembershipTerms({ title, role, endsAt }: MembershipTermsProps): ReactNode {
  const { t } = useTranslation('household')
  const { formatDay } = useMembershipText()
  return (
    <MenuGroup title={title}>
      <RoleSummary role={role} />
      {endsAt !== null && (
        <MenuRow
          icon={CalendarClock}
          tone="warning"
          title={t('membership.until', { date: formatDay(endsAt) })}
          subtitle={t('membership.endsByItself')}
        />
      )}
    </MenuGroup>
  )
}
