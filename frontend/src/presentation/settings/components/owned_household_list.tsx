import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Household } from '@/domain/records'

import { RecordRow } from '../../components/record_row'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface OwnedHouseholdListProps {
  households: Household[]
}

export function OwnedHouseholdList({ households }: OwnedHouseholdListProps): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()

  return (
    <>
      {households.map(({ id, name }) => (
        <RecordRow
          key={id}
          tone="warning"
          icon={House}
          title={name}
          status={{ text: t('deletion.transferOrDelete'), tone: 'warning' }}
          onPress={() => navigation.navigate('HouseholdSettings', { householdId: id })}
        />
      ))}
    </>
  )
}
