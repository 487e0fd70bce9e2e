import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MenuGroup } from '../../components/menu_group'
import { Page } from '../../components/page'
import { AccountMenus } from '../components/account_menus'
import { HouseholdMenu } from '../components/household_menu'
import { LanguageRow } from '../components/language_row'
import { NotificationsRow } from '../components/notifications_row'
import { ProfileCard } from '../components/profile_card'

export function SettingsPage(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  return (
    <Page title={t('common:tabs.settings')} leading="none">
      <ProfileCard />
      <MenuGroup title={t('groups.preferences')}>
        <NotificationsRow />
        <LanguageRow />
      </MenuGroup>
      <HouseholdMenu />
      <AccountMenus />
    </Page>
  )
}
