import Crown from 'lucide-react-native/icons/crown'
import House from 'lucide-react-native/icons/house'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isPrimaryOwner } from '@/domain/memberships'
import { getCountryNames } from '@/i18n/country_names'
import { useLanguage } from '@/i18n/use_formatters'
import { useApi } from '@/sync/hooks/use_runtime'

import { IconTile } from '../../components/icon_tile'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { PageIntro } from '../../components/page_intro'
import { useConfirm } from '../../components/use_confirm'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { SyncBadge } from '../../sync/components/sync_badge'
import { MembershipTerms } from '../components/membership_terms'
import { useExitHousehold } from '../use_exit_household'
import { useHouseholdAccess } from '../use_household_access'
import { NoAccessPage } from './no_access_page'

export function HouseholdSettingsPage({
  route,
  navigation
}: PageProps<'HouseholdSettings'>): ReactNode {
  const { householdId } = route.params
  const { t } = useTranslation('household')
  const language = useLanguage()
  const api = useApi()
  const confirm = useConfirm()
  const access = useHouseholdAccess(householdId)
  const { unsentEditsWarning, exitHousehold } = useExitHousehold(householdId)

  const leaving = useAction(async (membershipId: string, name: string) => {
    const isConfirmed = await confirm({
      title: t('exit.leaveTitle', { name }),
      message: [unsentEditsWarning, t('exit.leaveMessage')].filter(Boolean).join('\n\n'),
      confirmLabel: t('exit.leave'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await exitHousehold({
      sendRequest: () => api.request('delete', '/memberships/{id}', { path: { id: membershipId } }),
      successMessage: t('exit.left', { name }),
      screenCount: 1
    })
  })

  if (!access) return <NoAccessPage reason="householdGone" />
  const { household, membership, isOwner } = access
  const isPrimary = isPrimaryOwner(household, membership)

  return (
    <Page title={t('settings.title')}>
      <PageIntro
        picture={<IconTile icon={House} size={64} />}
        title={household.name}
        message={getCountryNames(language)[household.country] ?? household.country}
      />
      <SyncBadge recordId={householdId} />
      {isOwner && (
        <MenuGroup>
          <MenuRow
            icon={Pencil}
            title={t('settings.edit')}
            onPress={() => navigation.navigate('HouseholdForm', { householdId })}
          />
          {isPrimary && (
            <MenuRow
              icon={Crown}
              tone="stamp"
              title={t('transfer.title')}
              subtitle={t('settings.transferDescription')}
              onPress={() => navigation.navigate('TransferHousehold', { householdId })}
            />
          )}
        </MenuGroup>
      )}
      {!isPrimary && (
        <MembershipTerms
          title={t('membership.yourRole')}
          role={membership.role}
          endsAt={membership.ends_at}
        />
      )}
      <MenuGroup>
        {isPrimary ? (
          <MenuRow
            icon={Trash2}
            title={t('deletion.title')}
            subtitle={t('settings.deleteDescription')}
            isDestructive
            onPress={() => navigation.navigate('DeleteHousehold', { householdId })}
          />
        ) : (
          <MenuRow
            icon={LogOut}
            title={t('settings.leave')}
            trailing={null}
            isDestructive
            isDisabled={leaving.isRunning}
            onPress={() => leaving.run(membership.id, household.name)}
          />
        )}
      </MenuGroup>
      {isPrimary && <Note text={t('settings.transferBeforeLeaving')} />}
    </Page>
  )
}
