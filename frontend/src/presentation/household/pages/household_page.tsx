import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Settings2 from 'lucide-react-native/icons/settings-2'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@/i18n/use_formatters'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { ClinicsMenuRow } from '../../clinics/components/clinics_menu_row'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Page } from '../../components/page'
import { SectionHeader } from '../../components/section_header'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { HouseholdUsage } from '../components/household_usage'
import { HouseholdsSheet } from '../components/households_sheet'
import { MembersSection } from '../components/members_section'
import { PendingInvitesSection } from '../components/pending_invites_section'
import { useInviteActions } from '../use_invites'

export function HouseholdPage(): ReactNode {
  const { t } = useTranslation('household')
  const language = useLanguage()
  const navigation = useAppNavigation()
  const { household, isOwner } = useHousehold()
  const plan = usePlan()
  const syncNow = useSyncNow()
  const { refreshInvites } = useInviteActions()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Page
      leading="none"
      title={household.name}
      actions={[
        { icon: ArrowLeftRight, label: t('switcher.switch'), onPress: () => setIsSheetOpen(true) }
      ]}
      headerContent={<HouseholdUsage />}
      onRefresh={() => Promise.all([syncNow(), refreshInvites()])}
    >
      <MembersSection />
      {isOwner && <PendingInvitesSection />}
      <SectionHeader title={t('menu.title')} />
      <MenuGroup>
        <ClinicsMenuRow />
        <MenuRow
          icon={Sparkles}
          tone="stamp"
          title={t('menu.plan')}
          value={plan.name[language]}
          onPress={() => navigation.navigate('Plan')}
        />
        <MenuRow
          icon={Settings2}
          tone="neutral"
          title={t('settings.title')}
          onPress={() => navigation.navigate('HouseholdSettings', { householdId: household.id })}
        />
      </MenuGroup>
      <HouseholdsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Page>
  )
}
