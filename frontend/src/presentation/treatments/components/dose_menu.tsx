import Clock from 'lucide-react-native/icons/clock'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isEarly, isRecorded, type DoseEntry } from '@/domain/dose_status'
import type { Pet } from '@/domain/records'
import { useCanRecord, useHousehold } from '@/sync/hooks/use_household'

import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { useNow } from '../../components/use_now'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { getDoseParams } from '../use_dose'
import { useUndoDose } from '../use_undo_dose'

interface DoseMenuProps {
  entry: DoseEntry
  pet: Pet
}

/** Everything that can be done with a dose, apart from giving it now. */
export function DoseMenu({ entry: { dose, treatment }, pet }: DoseMenuProps): ReactNode {
  const { t } = useTranslation('treatments')
  const navigation = useAppNavigation()
  const undo = useAction(useUndoDose())
  const now = useNow()
  const { isOwner, membership } = useHousehold()
  const canRecord = useCanRecord(pet)
  const canGive = canRecord && !dose.given_at && !treatment.stopped_at
  const isOwnRecord = (dose.given_by ?? dose.skipped_by) === membership.user_id
  const canUndo = canRecord && isRecorded(dose) && (isOwner || isOwnRecord)

  function openTreatment(): void {
    const params = { recordType: 'treatments', petId: pet.id, recordId: treatment.id } as const
    navigation.navigate('RecordDetail', params, { pop: true })
  }

  return (
    <MenuGroup>
      {canGive && !isEarly(dose, now) && (
        <MenuRow
          icon={Clock}
          title={t('late.action')}
          subtitle={t('late.description')}
          onPress={() => navigation.navigate('LateDose', getDoseParams(dose))}
        />
      )}
      {canGive && !dose.skipped_at && (
        <MenuRow
          icon={SkipForward}
          tone="warning"
          title={t('skip.action')}
          subtitle={t('skip.description')}
          onPress={() => navigation.navigate('SkipDose', getDoseParams(dose))}
        />
      )}
      <MenuRow
        icon={ClipboardList}
        tone="medicine"
        title={t('dose.openTreatment')}
        onPress={openTreatment}
      />
      {canUndo && (
        <MenuRow
          icon={Undo2}
          isDestructive
          title={t('undo.action')}
          trailing={null}
          isDisabled={undo.isRunning}
          onPress={() => undo.run(dose)}
        />
      )}
    </MenuGroup>
  )
}
