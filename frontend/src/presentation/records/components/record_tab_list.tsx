import Plus from 'lucide-react-native/icons/plus'
import { createContext, useContext, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { useSyncNow } from '@/sync/hooks/use_account'
import { useCanRecord } from '@/sync/hooks/use_household'
import type { LoadState } from '@/sync/hooks/use_records'
import { spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { PageFooter } from '../../components/page_footer'
import { PageList } from '../../components/page_list'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import type { LoggedType } from '../record_kinds'

interface PetRecordHeader {
  /** The pet's identity, alerts and tabs, which scroll away with each tab's list. */
  content: ReactNode
  onScroll?(offset: number): void
}

export const PetRecordHeaderContext = createContext<PetRecordHeader>({ content: null })

interface RecordTabListProps<Item> {
  pet: Pet
  /** The type that the sticky button adds. Without it there is no button. */
  recordType?: LoggedType
  state: LoadState
  items: Item[]
  renderItem(item: Item): ReactElement | null
  getKey(item: Item): string
  getItemType?(item: Item): string
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactNode
}

/** The body of every tab of the pet record. */
export function RecordTabList<Item>({
  pet,
  recordType,
  state,
  items,
  header,
  footer,
  empty,
  ...listProps
}: RecordTabListProps<Item>): ReactNode {
  const { t } = useTranslation('records')
  const navigation = useAppNavigation()
  const petRecordHeader = useContext(PetRecordHeaderContext)
  const canRecord = useCanRecord(pet)
  const syncNow = useSyncNow()
  const isLoaded = !state.isLoading && !state.error

  return (
    <>
      <PageList
        {...listProps}
        items={isLoaded ? items : []}
        onRefresh={syncNow}
        onScroll={petRecordHeader.onScroll}
        header={
          <>
            <View style={styles.fullWidth}>{petRecordHeader.content}</View>
            {isLoaded && header}
          </>
        }
        footer={isLoaded && footer}
        empty={<LoadBoundary state={state}>{empty}</LoadBoundary>}
      />
      {recordType && canRecord && (
        <PageFooter>
          <Button
            icon={Plus}
            label={t(`types.${recordType}.add`)}
            onPress={() => navigation.navigate('RecordForm', { recordType, petId: pet.id })}
          />
        </PageFooter>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg }
})
