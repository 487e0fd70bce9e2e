import type { ReactNode } from 'react'

import { useHousehold } from '@/sync/hooks/use_household'
import { colors } from '@/theme/tokens'

import { AppText } from '../../components/app_text'

export function HouseholdSwitcher(): ReactNode {
  return (
    <AppText variant="title" color={colors.onPrimary} numberOfLines={1}>
      {useHousehold().household.name}
    </AppText>
  )
}
