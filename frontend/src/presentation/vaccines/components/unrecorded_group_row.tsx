import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import type { VaccineGroup } from '@/domain/vaccine_schedule'
import { useLanguage } from '@/i18n/use_formatters'
import { useCanRecord } from '@/sync/hooks/use_household'

import { RecordRow } from '../../components/record_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { RECORD_KINDS } from '../../records/record_kinds'

interface UnrecordedGroupRowProps {
  pet: Pet
  group: VaccineGroup
}

export function UnrecordedGroupRow({ pet, group }: UnrecordedGroupRowProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const language = useLanguage()
  const navigation = useAppNavigation()
  const canRecord = useCanRecord(pet)

  function openForm(): void {
    navigation.navigate('RecordForm', {
      recordType: 'vaccines',
      petId: pet.id,
      vaccineGroup: group.code
    })
  }

  return (
    <RecordRow
      {...RECORD_KINDS.vaccines}
      variant="unrecorded"
      title={group.name[language]}
      lines={[t(group.is_optional ? 'unrecordedOptional' : 'unrecorded')]}
      onPress={canRecord ? openForm : undefined}
    />
  )
}
