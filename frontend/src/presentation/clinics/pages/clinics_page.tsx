import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { useMemberName } from '../../records/use_member_name'
import { ClinicRow } from '../components/clinic_row'
import { useClinics } from '../use_clinics'

export function ClinicsPage({ navigation }: PageProps<'Clinics'>): ReactElement {
  const { t } = useTranslation('clinics')
  const { household, isOwner } = useHousehold()
  const askOwnerMessage = t('missing.member', { owner: useMemberName()(household.owner_id) })
  const syncNow = useSyncNow()
  const { checkLimit } = useUpgradePrompt()
  const { clinics, emergencyClinic, ...loadState } = useClinics()
  const addClinic = useAction(async () => {
    if (await checkLimit('clinics', clinics.length + 1)) navigation.navigate('ClinicForm')
  })

  return (
    <Page
      title={t('title')}
      onRefresh={syncNow}
      footer={isOwner && <Button icon={Plus} label={t('add')} onPress={addClinic.run} />}
    >
      <LoadBoundary state={loadState}>
        {clinics.length === 0 && (
          <EmptyState
            illustration="clinics"
            title={t('empty.title')}
            message={isOwner ? t('empty.owner') : askOwnerMessage}
          />
        )}
        {clinics.length > 0 && !emergencyClinic && (
          <Banner
            tone="warning"
            title={t('missing.title')}
            message={isOwner ? t('missing.choose') : askOwnerMessage}
          />
        )}
        {clinics.map((clinic) => (
          <ClinicRow key={clinic.id} clinic={clinic} />
        ))}
        {emergencyClinic && <Note text={t('note', { name: emergencyClinic.name })} />}
      </LoadBoundary>
    </Page>
  )
}
