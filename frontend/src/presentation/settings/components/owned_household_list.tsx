import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Household } from '@/domain/records'
import { useSelectHousehold } from '@/sync/hooks/use_household'

import { RecordRow } from '../../components/record_row'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface OwnedHouseholdListProps {
  households: Household[]
}

export function OwnedHouseholdList({ households }: OwnedHouseholdListProps): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useAppNavigation()
  const selectHousehold = useSelectHousehold()
  const openHousehold = useAction(async (householdId: string) => {
    await selectHousehold(householdId)
    navigation.navigate('Tabs', { screen: 'Household' })
  })

  return (
    <>
      {households.map(({ id, name }) => (
        <RecordRow
          key={id}
          tone="warning"
          icon={House}
          title={name}
          status={{ text: t('deletion.transferOrDelete'), tone: 'warning' }}
          onPress={() => openHousehold.run(id)}
        />
      ))}
    </>
  )
}
