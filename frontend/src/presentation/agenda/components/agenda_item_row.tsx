import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { AgendaItem } from '@/domain/agenda'
import type { CalendarDate } from '@/domain/calendar_date'
import { capitalizeText } from '@/i18n/formatters'
import { useFormatters } from '@/i18n/use_formatters'

import { AppText } from '../../components/app_text'
import { Banner } from '../../components/banner'
import { Card } from '../../components/card'
import { SectionHeader } from '../../components/section_header'
import { useToday } from '../../components/use_now'
import { DueItemRow } from '../../records/components/due_item_row'
import { DoseRow } from '../../treatments/components/dose_row'
import { LoggedEventRow } from './logged_event_row'

interface AgendaItemRowProps {
  item: AgendaItem
  selectedDate: CalendarDate
  isFiltered: boolean
  onShowOverdue(): void
}

export function AgendaItemRow({
  item,
  selectedDate,
  isFiltered,
  onShowOverdue
}: AgendaItemRowProps): ReactNode {
  const { t } = useTranslation('agenda')
  const { formatDate, formatRelativeDays } = useFormatters()
  const today = useToday()

  switch (item.kind) {
    case 'due':
      return <DueItemRow item={item.item} />
    case 'dose':
      return <DoseRow entry={item.entry} showsDate />
    case 'logged':
      return <LoggedEventRow entry={item.entry} />
    case 'heading':
      if (item.section !== 'day') return <SectionHeader title={t(`sections.${item.section}`)} />
      return (
        <SectionHeader
          title={capitalizeText(formatDate(selectedDate, 'weekday'))}
          detail={capitalizeText(formatRelativeDays(selectedDate, today))}
        />
      )
    case 'overdue_notice':
      return (
        <Banner
          tone="danger"
          message={t('overdueNotice', { count: item.count })}
          action={{ label: t('showOverdue'), onPress: onShowOverdue }}
        />
      )
    case 'empty_day':
      return (
        <Card variant="dashed">
          <AppText variant="caption">{t(isFiltered ? 'emptyFilteredDay' : 'emptyDay')}</AppText>
        </Card>
      )
  }
}
