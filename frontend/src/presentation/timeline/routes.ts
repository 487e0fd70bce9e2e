import type { CalendarDate } from '@/domain/calendar_date'

import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { MonthDosesPage } from './pages/month_doses_page'
import { TimelinePage } from './pages/timeline_page'

export type TimelineRoutes = {
  Timeline: { petId: string }
  MonthDoses: { petId: string; monthStart: CalendarDate }
}

export const TIMELINE_SCREENS: ScreenDefinition[] = [
  defineScreen('Timeline', TimelinePage),
  defineScreen('MonthDoses', MonthDosesPage)
]
