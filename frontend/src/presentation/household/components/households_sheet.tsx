import Check from 'lucide-react-native/icons/check'
import House from 'lucide-react-native/icons/house'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useHousehold, useHouseholds, useSelectHousehold } from '@/sync/hooks/use_household'
import { colors } from '@/theme/tokens'

import { Button } from '../../components/button'
import { MenuRow } from '../../components/menu_row'
import { Sheet } from '../../components/sheet'
import { useAction } from '../../errors/use_action'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useAddHousehold } from '../use_add_household'
import { useMembershipText } from '../use_membership_text'

interface HouseholdsSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function HouseholdsSheet({ isOpen, onClose }: HouseholdsSheetProps): ReactNode {
  const { t } = useTranslation('household')
  const navigation = useAppNavigation()
  const households = useHouseholds()
  const selectedId = useHousehold().household.id
  const selection = useAction(useSelectHousehold())
  const addHousehold = useAddHousehold()
  const { describeRole } = useMembershipText()

  const closeAndRun = (action: () => void) => () => {
    onClose()
    action()
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('switcher.title')}>
      <View role="radiogroup">
        {households.map(({ household, membership }) => {
          const isSelected = household.id === selectedId
          return (
            <MenuRow
              key={household.id}
              role="radio"
              isChecked={isSelected}
              icon={House}
              tone={isSelected ? 'primary' : 'neutral'}
              title={household.name}
              subtitle={describeRole(household, membership)}
              trailing={isSelected ? <Check color={colors.primary} size={22} /> : null}
              onPress={closeAndRun(() => selection.run(household.id))}
            />
          )
        })}
      </View>
      <Button
        variant="tinted"
        icon={QrCode}
        label={t('switcher.join')}
        onPress={closeAndRun(() => navigation.navigate('JoinHousehold'))}
      />
      <Button
        variant="tinted"
        icon={Plus}
        label={t('switcher.create')}
        onPress={closeAndRun(addHousehold)}
      />
    </Sheet>
  )
}
