import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { sortWeights } from '@/domain/weight'
import { useRecords } from '@/sync/hooks/use_records'

import { EmptyState } from '../../components/empty_state'
import { SectionHeader } from '../../components/section_header'
import { RecordTabList } from '../../records/components/record_tab_list'
import type { RecordTabProps } from '../../records/record_views'
import { BodyConditionCard } from './body_condition_card'
import { WeightChartCard } from './weight_chart_card'
import { WeightRow } from './weight_row'

export function WeightsTab({ pet }: RecordTabProps): ReactNode {
  const { t } = useTranslation('weights')
  const weights = useRecords('weights', { petId: pet.id })
  const items = useMemo(
    () =>
      sortWeights(weights.rows)
        .map((weight, index, sortedWeights) => ({ weight, previous: sortedWeights[index - 1] }))
        .reverse(),
    [weights.rows]
  )
  const latestScored = items.find(({ weight }) => weight.bcs !== null)?.weight

  return (
    <RecordTabList
      pet={pet}
      recordType="weights"
      state={weights}
      items={items}
      renderItem={(item) => <WeightRow species={pet.species} {...item} />}
      getKey={({ weight }) => weight.id}
      header={
        items.length > 0 && (
          <>
            {/* The key resets the range and the touched point when a weight is added or removed. */}
            <WeightChartCard key={items.length} species={pet.species} weights={weights.rows} />
            {latestScored && <BodyConditionCard species={pet.species} weight={latestScored} />}
            <SectionHeader title={t('history')} detail={t('count', { count: items.length })} />
          </>
        )
      }
      empty={
        <EmptyState
          illustration="weight"
          title={t('empty.title')}
          message={t('empty.message', { name: pet.name })}
        />
      }
    />
  )
}
