import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { isPlanRefusal } from '@/api/api_error'
import type { Pet } from '@/domain/records'
import { usePendingRecordCount, useRecordEdit } from '@/sync/hooks/use_outbox'
import { useBook } from '@/sync/hooks/use_summaries'
import { spacing } from '@/theme/tokens'

import { EmptyState } from '../../components/empty_state'
import { Note } from '../../components/note'
import { useBottomInset } from '../../components/use_bottom_inset'
import { LoadBoundary } from '../../errors/load_boundary'
import { LockedBook } from './locked_book'
import { PetBook } from './pet_book'

interface DownloadedBookProps {
  pet: Pet
}

/** The book that the server sent, or the reason why the phone has none. */
export function DownloadedBook({ pet }: DownloadedBookProps): ReactNode {
  const { t } = useTranslation('book')
  const summary = useBook(pet)
  const isPetUnsent = useRecordEdit(pet.id)?.operation === 'create'
  const pendingCount = usePendingRecordCount(['stamps', 'vaccines', 'weights'], {
    householdId: pet.household_id,
    petId: pet.id
  })
  const style = [styles.body, { paddingBottom: useBottomInset() + spacing.sm }]

  if (summary.body) {
    return (
      <View style={[style, styles.book]}>
        {pendingCount > 0 && (
          <Note icon={CloudOff} text={t('pendingChanges', { count: pendingCount })} />
        )}
        <PetBook pet={pet} book={summary.body} />
      </View>
    )
  }

  function renderReason(): ReactNode {
    if (isPlanRefusal(summary.error)) return <LockedBook pet={pet} />
    if (!isPetUnsent) return <LoadBoundary state={summary} />
    return (
      <EmptyState
        illustration="offline"
        title={t('unsent.title')}
        message={t('unsent.message', { name: pet.name })}
      />
    )
  }
  return <ScrollView contentContainerStyle={style}>{renderReason()}</ScrollView>
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, padding: spacing.lg },
  book: { flex: 1, gap: spacing.sm }
})
