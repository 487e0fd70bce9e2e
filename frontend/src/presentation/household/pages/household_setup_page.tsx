import CircleUserRound from 'lucide-react-native/icons/circle-user-round'
import HousePlus from 'lucide-react-native/icons/house-plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useSyncNow, useUser } from '@/sync/hooks/use_account'
import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { spacing } from '@/theme/tokens'

import { Banner } from '../../components/banner'
import { Illustration } from '../../components/illustrations/illustration'
import { Page } from '../../components/page'
import { PageIntro } from '../../components/page_intro'
import type { PageProps } from '../../navigation/screen_definition'
import { useResumeAccountDeletion } from '../../settings/use_resume_account_deletion'
import { ChoiceCard } from '../components/choice_card'

export function HouseholdSetupPage({ navigation }: PageProps<'HouseholdSetup'>): ReactNode {
  const { t } = useTranslation(['household', 'sync'])
  const [firstName] = useUser().display_name.split(' ')
  const unsentCount = useOutboxEdits().length
  const syncNow = useSyncNow()
  useResumeAccountDeletion()

  return (
    <Page
      leading="none"
      title={t('setup.greeting', { name: firstName })}
      actions={[
        {
          icon: CircleUserRound,
          label: t('setup.account'),
          onPress: () => navigation.navigate('Account')
        }
      ]}
      onRefresh={syncNow}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('setup.unsentEdits', { count: unsentCount })}
          action={{ label: t('sync:review'), onPress: () => navigation.navigate('PendingEdits') }}
        />
      )}
      <View style={styles.content}>
        <PageIntro
          picture={<Illustration name="members" />}
          title={t('setup.title')}
          message={t('setup.message')}
        />
        <ChoiceCard
          icon={HousePlus}
          title={t('setup.create')}
          description={t('setup.createDescription')}
          onPress={() => navigation.navigate('HouseholdForm', {})}
        />
        <ChoiceCard
          icon={QrCode}
          tone="success"
          title={t('setup.join')}
          description={t('setup.joinDescription')}
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md }
})
