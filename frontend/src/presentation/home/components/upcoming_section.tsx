import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDueItems } from '@/sync/hooks/use_due_items'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { SectionHeader } from '../../components/section_header'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { DueItemRow } from '../../records/components/due_item_row'

const VISIBLE_ITEM_COUNT = 5

export function UpcomingSection(): ReactNode {
  const { t } = useTranslation('home')
  const navigation = useAppNavigation()
  const { items, ...loadState } = useDueItems()
  const agendaAction = {
    label: t('upcoming.seeAgenda'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Agenda' })
  }

  return (
    <>
      <SectionHeader title={t('upcoming.title')} action={agendaAction} />
      <LoadBoundary state={loadState}>
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
          <DueItemRow key={item.record.id} item={item} />
        ))}
        {items.length === 0 && (
          <Card variant="dashed">
            <AppText variant="caption">{t('upcoming.empty')}</AppText>
          </Card>
        )}
      </LoadBoundary>
    </>
  )
}
