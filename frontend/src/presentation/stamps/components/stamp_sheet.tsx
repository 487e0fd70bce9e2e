import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import type { StampSlot } from '@/domain/stamp_album'
import { useCanRecord, useHousehold } from '@/sync/hooks/use_household'
import { spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { Sheet } from '../../components/sheet'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { useSlotText } from '../use_slot_text'
import { MilestoneClaim } from './milestone_claim'
import { SlotArtwork } from './slot_artwork'
import { SlotDescription } from './slot_description'
import { StampImprint } from './stamp_imprint'

const ARTWORK_SIZE = 156

interface StampSheetProps {
  pet: Pet
  slot: StampSlot
  onClose(): void
}

/** One slot up close: when it was earned, or how to earn it. It is open while it is mounted. */
export function StampSheet({ pet, slot, onClose }: StampSheetProps): ReactNode {
  const { t } = useTranslation(['stamps', 'records'])
  const navigation = useAppNavigation()
  const { isOwner } = useHousehold()
  const canRecord = useCanRecord(pet)
  const { title } = useSlotText(slot)
  const { rule, stamp } = slot
  const [wasLocked] = useState(!stamp)

  const artwork = <SlotArtwork slot={slot} size={ARTWORK_SIZE} />
  const openRule = canRecord && !stamp ? rule : null
  const recordType = openRule?.record_type
  const needsProfile = openRule?.type === 'profile' || (openRule?.type === 'age' && !pet.birth_date)

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <View style={styles.artwork}>
        {wasLocked && stamp ? <StampImprint size={ARTWORK_SIZE}>{artwork}</StampImprint> : artwork}
      </View>
      <SlotDescription slot={slot} />
      {!rule && slot.isCounted && canRecord && <MilestoneClaim pet={pet} slot={slot} />}
      {recordType && (
        <Button
          icon={Plus}
          label={t(`records:types.${recordType}.add`)}
          onPress={() => {
            onClose()
            navigation.navigate('RecordForm', { recordType, petId: pet.id })
          }}
        />
      )}
      {needsProfile && isOwner && (
        <Button
          icon={Pencil}
          label={t('slot.editProfile')}
          onPress={() => {
            onClose()
            navigation.navigate('PetForm', { petId: pet.id })
          }}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', paddingVertical: spacing.sm }
})
