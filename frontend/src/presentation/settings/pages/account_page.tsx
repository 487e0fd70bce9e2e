import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MenuGroup } from '../../components/menu_group'
import { Page } from '../../components/page'
import { AccountMenus } from '../components/account_menus'
import { LanguageRow } from '../components/language_row'
import { ProfileCard } from '../components/profile_card'

/** The settings of a user who has no household, and therefore no Settings tab. */
export function AccountPage(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  return (
    <Page title={t('common:tabs.settings')}>
      <ProfileCard />
      <MenuGroup title={t('groups.preferences')}>
        <LanguageRow />
      </MenuGroup>
      <AccountMenus />
    </Page>
  )
}
