import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useHousehold } from '@/sync/hooks/use_household'

import { Button } from '../../components/button'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { PetHeading } from '../../records/components/pet_heading'
import { DoseCard } from '../components/dose_card'
import { DoseMenu } from '../components/dose_menu'
import { DoseStatusPanel } from '../components/dose_status_panel'
import { PendingTreatmentBanner } from '../components/pending_treatment_banner'
import { useDose } from '../use_dose'
import { useFreshness } from '../use_freshness'
import { useGiveDose } from '../use_give_dose'
import { CancelledDosePage } from './cancelled_dose_page'

export function DosePage({ route }: PageProps<'Dose'>): ReactNode {
  const { t } = useTranslation(['treatments', 'records'])
  const { canRecord } = useHousehold()
  const { pet, entry, ...loadState } = useDose(route.params)
  const freshness = useFreshness(route.params.doseId)
  const give = useAction(useGiveDose())
  const syncNow = useSyncNow()

  if (!pet || !entry) {
    const isLoading = loadState.isLoading || freshness === 'checking'
    return <CancelledDosePage pet={pet} state={{ ...loadState, isLoading }} />
  }
  const { dose, treatment } = entry
  const canGive = canRecord && pet.active && !dose.given_at && !treatment.stopped_at

  return (
    <Page
      title={t('records:types.doses.name')}
      onRefresh={syncNow}
      footer={
        canGive && (
          <Button
            icon={Check}
            variant={dose.skipped_at ? 'outline' : 'primary'}
            label={t('give.now')}
            isLoading={give.isRunning}
            onPress={() => give.run(dose)}
          />
        )
      }
    >
      <PetHeading pet={pet} />
      <DoseStatusPanel dose={dose} freshness={freshness} />
      <PendingTreatmentBanner treatmentId={treatment.id} />
      <DoseCard entry={entry} />
      <DoseMenu entry={entry} pet={pet} />
    </Page>
  )
}
