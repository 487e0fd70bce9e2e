import { useDeferredValue, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import type { TimelineType } from '@/domain/timeline'
import { useSyncNow } from '@/sync/hooks/use_account'
import { spacing } from '@/theme/tokens'

import { ChipGroup } from '../../components/chip_group'
import { EmptyState } from '../../components/empty_state'
import { Page } from '../../components/page'
import { PageList } from '../../components/page_list'
import { SearchField } from '../../components/search_field'
import { LoadBoundary } from '../../errors/load_boundary'
import { LOGGED_TYPES } from '../../records/record_kinds'
import { useTimeline } from '../use_timeline'
import { TimelineItemRow } from './timeline_item_row'

const FILTER_TYPES: TimelineType[] = [...LOGGED_TYPES, 'stamps']

interface PetTimelineProps {
  pet: Pet
}

export function PetTimeline({ pet }: PetTimelineProps): ReactNode {
  const { t } = useTranslation(['timeline', 'records'])
  const syncNow = useSyncNow()
  const [query, setQuery] = useState('')
  const [recordType, setRecordType] = useState<TimelineType | null>(null)
  const deferredQuery = useDeferredValue(query)
  const { items, recordTypes, ...loadState } = useTimeline(pet, deferredQuery, recordType)
  const isLoaded = !loadState.isLoading && !loadState.error
  const hasRecords = recordTypes.size > 0
  const typeOptions = FILTER_TYPES.filter((type) => recordTypes.has(type)).map((value) => ({
    value,
    label: t(`records:types.${value}.tab`)
  }))

  function clearSearch(): void {
    setQuery('')
    setRecordType(null)
  }

  return (
    <Page
      title={t('title', { name: pet.name })}
      body="fixed"
      subheader={
        hasRecords && (
          <View style={styles.controls}>
            <SearchField label={t('search')} value={query} onChange={setQuery} />
            <ChipGroup<TimelineType | null>
              label={t('filter')}
              isScrollable
              options={[{ value: null, label: t('allTypes') }, ...typeOptions]}
              selectedValues={[recordType]}
              onSelect={setRecordType}
            />
          </View>
        )
      }
    >
      <PageList
        // A different search or filter starts again at the top of the list.
        key={`${recordType}/${deferredQuery}`}
        items={isLoaded ? items : []}
        renderItem={(item) => <TimelineItemRow pet={pet} item={item} query={deferredQuery} />}
        getKey={(item) => item.key}
        getItemType={(item) => item.kind}
        onRefresh={syncNow}
        empty={
          <LoadBoundary state={loadState}>
            {hasRecords ? (
              <EmptyState
                illustration="search"
                title={t('noResults.title')}
                message={t('noResults.message')}
                action={{ label: t('noResults.action'), onPress: clearSearch }}
              />
            ) : (
              <EmptyState
                illustration="documents"
                title={t('empty.title')}
                message={t('empty.message', { name: pet.name })}
              />
            )}
          </LoadBoundary>
        }
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md }
})
