import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useSyncNow } from '@/sync/hooks/use_account'
import { useActivePets, useHousehold } from '@/sync/hooks/use_household'
import { useSyncPosition } from '@/sync/hooks/use_sync_position'

import { GiftCard } from '../../book/components/gift_card'
import { GuideCard } from '../../book/components/guide_card'
import { EmptyState } from '../../components/empty_state'
import { Fab } from '../../components/fab'
import { Page } from '../../components/page'
import { SkeletonList } from '../../components/skeleton_list'
import { useAddPet } from '../../pets/use_add_pet'
import { PetSelectionBanner } from '../../plans/components/pet_selection_banner'
import { ReminderBanner } from '../../reminders/components/reminder_banner'
import { SyncBanners } from '../../sync/components/sync_banners'
import { TodayDoses } from '../../treatments/components/today_doses'
import { AddRecordSheet } from '../components/add_record_sheet'
import { HomeHeading } from '../components/home_heading'
import { PetCarousel } from '../components/pet_carousel'
import { UpcomingSection } from '../components/upcoming_section'

export function HomePage(): ReactNode {
  const { t } = useTranslation('home')
  const { isOwner, canRecord } = useHousehold()
  const pets = useActivePets()
  const { isComplete } = useSyncPosition()
  const syncNow = useSyncNow()
  const addPet = useAddPet()
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
  const hasPets = pets.length > 0

  return (
    <>
      <Page
        header={<HomeHeading />}
        onRefresh={syncNow}
        fab={
          canRecord &&
          hasPets && <Fab label={t('add.title')} onPress={() => setIsAddSheetOpen(true)} />
        }
      >
        {hasPets && <PetCarousel pets={pets} />}
        <SyncBanners />
        <PetSelectionBanner />
        <ReminderBanner />
        {hasPets && <TodayDoses />}
        {hasPets && <UpcomingSection />}
        {!hasPets && !isComplete && <SkeletonList />}
        {!hasPets && isComplete && (
          <View style={styles.empty}>
            <EmptyState
              illustration="pets"
              title={t('empty.title')}
              message={t(isOwner ? 'empty.ownerMessage' : 'empty.memberMessage')}
              action={
                isOwner ? { label: t('empty.action'), icon: Plus, onPress: addPet } : undefined
              }
            />
          </View>
        )}
        <GiftCard />
        <GuideCard />
      </Page>
      <AddRecordSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </>
  )
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, justifyContent: 'center' } })
