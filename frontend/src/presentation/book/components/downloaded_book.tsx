import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { isPlanRefusal } from '@/api/api_error'
import type { Pet } from '@/domain/records'
import { useBook } from '@/sync/hooks/use_summaries'
import { spacing } from '@/theme/tokens'

import { useBottomInset } from '../../components/use_bottom_inset'
import { LoadBoundary } from '../../errors/load_boundary'
import { LockedBook } from './locked_book'
import { PetBook } from './pet_book'

interface DownloadedBookProps {
  pet: Pet
}

/** The book that the server sent, or the reason why the phone has none. */
export function DownloadedBook({ pet }: DownloadedBookProps): ReactNode {
  const summary = useBook(pet)
  const style = [styles.body, { paddingBottom: useBottomInset() + spacing.sm }]

  if (summary.body) {
    return (
      <View style={[style, styles.book]}>
        <PetBook pet={pet} book={summary.body} />
      </View>
    )
  }
  return (
    <ScrollView contentContainerStyle={style}>
      {isPlanRefusal(summary.error) ? <LockedBook pet={pet} /> : <LoadBoundary state={summary} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, padding: spacing.lg },
  book: { flex: 1 }
})
