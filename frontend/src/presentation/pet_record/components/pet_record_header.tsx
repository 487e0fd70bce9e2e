import Archive from 'lucide-react-native/icons/archive'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { spacing } from '@/theme/tokens'

import { EmergencyButton } from '../../clinics/components/emergency_button'
import { Banner } from '../../components/banner'
import { UnderlineTabs } from '../../components/underline_tabs'
import { RejectedEditBanner } from '../../sync/components/rejected_edit_banner'
import type { PetRecordTab } from '../routes'
import { HealthAlertBanner } from './health_alert_banner'
import { PetIdentity } from './pet_identity'

const TABS: PetRecordTab[] = [
  'vaccines',
  'dewormings',
  'treatments',
  'weights',
  'visits',
  'feeding_slots',
  'stamps',
  'documents',
  'expenses'
]

interface PetRecordHeaderProps {
  pet: Pet
  tab: PetRecordTab
  onTabChange(tab: PetRecordTab): void
}

export function PetRecordHeader({ pet, tab, onTabChange }: PetRecordHeaderProps): ReactNode {
  const { t } = useTranslation('records')
  return (
    <View>
      <PetIdentity pet={pet} />
      <HealthAlertBanner pet={pet} />
      <View style={styles.notices}>
        <RejectedEditBanner recordId={pet.id} />
        {!pet.active && (
          <Banner
            tone="info"
            icon={Archive}
            message={t(pet.is_deactivated_by_plan ? 'pet.deactivated' : 'pet.archived', {
              name: pet.name
            })}
          />
        )}
        <EmergencyButton variant="record" />
      </View>
      <UnderlineTabs
        options={TABS.map((value) => ({ value, label: t(`types.${value}.tab`) }))}
        value={tab}
        onChange={onTabChange}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md }
})
