import Download from 'lucide-react-native/icons/download'
import Eraser from 'lucide-react-native/icons/eraser'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'
import { useUser } from '@/sync/hooks/use_account'
import { useHouseholds } from '@/sync/hooks/use_household'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { PageIntro } from '../../components/page_intro'
import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Page } from '../../components/page'
import { useConfirm } from '../../components/use_confirm'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { OwnedHouseholdList } from '../components/owned_household_list'
import { useTrackAccountDeletion } from '../use_resume_account_deletion'

export function DeleteAccountPage({ navigation }: PageProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings')
  const { billing } = useDevice()
  const runtime = useRuntime()
  const user = useUser()
  const confirm = useConfirm()
  const pendingEditCount = useOutboxEdits().length
  const ownedHouseholds = useHouseholds()
    .map(({ household }) => household)
    .filter((household) => household.owner_id === user.id)
  const isBlocked = ownedHouseholds.length > 0
  const [failureMessage, setFailureMessage] = useState<string | null>(null)
  useTrackAccountDeletion()

  const openSubscriptions = useAction(() => billing.openSubscriptionManagement())
  const deletion = useAction(async () => {
    setFailureMessage(null)
    await runtime.deleteAccount().catch((error: unknown) => setFailureMessage(describeError(error)))
  })

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: user.email }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true
    })
    if (isConfirmed) deletion.run()
  }

  return (
    <Page
      title={t('deletion.title')}
      footer={
        <>
          {failureMessage !== null && (
            <Banner tone="danger" title={t('deletion.failed')} message={failureMessage} />
          )}
          <Button
            label={t('deletion.submit')}
            variant="danger"
            isDisabled={isBlocked}
            isLoading={deletion.isRunning}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <PageIntro
        title={
          isBlocked
            ? t('deletion.blockedTitle', { count: ownedHouseholds.length })
            : t('deletion.heading')
        }
        message={t(isBlocked ? 'deletion.blockedMessage' : 'deletion.message')}
      />
      <OwnedHouseholdList households={ownedHouseholds} />
      <MenuGroup>
        <MenuRow
          icon={Eraser}
          tone="danger"
          title={t('deletion.erased.title')}
          subtitle={t('deletion.erased.subtitle')}
        />
        <MenuRow
          icon={Users}
          tone="success"
          title={t('deletion.kept.title')}
          subtitle={t('deletion.kept.subtitle')}
        />
        <MenuRow
          icon={Download}
          title={t('deletion.export.title')}
          subtitle={t('deletion.export.subtitle')}
          onPress={() => navigation.navigate('Export')}
        />
      </MenuGroup>
      {pendingEditCount > 0 && (
        <Banner
          tone="warning"
          title={t('pendingEdits', { count: pendingEditCount })}
          message={t('deletion.pendingEdits')}
        />
      )}
      <Banner
        tone="warning"
        title={t('deletion.subscription.title')}
        message={t('deletion.subscription.message')}
        action={{ label: t('deletion.subscription.action'), onPress: openSubscriptions.run }}
      />
    </Page>
  )
}
