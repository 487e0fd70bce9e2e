import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Role } from '@/domain/records'

import { MenuRow } from '../../components/menu_row'
import { ROLE_ICONS } from '../role_icons'

interface RoleSummaryProps {
  role: Role
}

export function RoleSummary({ role }: RoleSummaryProps): ReactNode {
  const { t } = useTranslation('household')
  return (
    <MenuRow
      {...ROLE_ICONS[role]}
      title={t(`roles.${role}.name`)}
      subtitle={t(`roles.${role}.description`)}
    />
  )
}
