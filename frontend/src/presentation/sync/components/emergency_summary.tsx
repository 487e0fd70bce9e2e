import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useActivePets, useHousehold } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'
import { radius, spacing } from '@/theme/tokens'

import { EmergencyButton } from '../../clinics/components/emergency_button'
import { AppText } from '../../components/app_text'
import { HealthAlertBanner } from '../../pet_record/components/health_alert_banner'

export function EmergencySummary(): ReactNode {
  const pets = useActivePets()
  const clinics = useRecords('clinics', { householdId: useHousehold().household.id }).rows

  return (
    <>
      {clinics.some((clinic) => clinic.emergency) && <EmergencyButton variant="record" />}
      {pets.map((pet) => (
        <View key={pet.id} style={styles.pet}>
          <AppText variant="bodyBold">{pet.name}</AppText>
          <View style={styles.banner}>
            <HealthAlertBanner pet={pet} />
          </View>
        </View>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  pet: { gap: spacing.xs },
  banner: { borderRadius: radius.row, overflow: 'hidden' }
})
