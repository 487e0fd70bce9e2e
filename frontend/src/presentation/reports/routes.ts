import type { Schemas } from '@/domain/records'

import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { ReportPage } from './pages/report_page'
import { YearlyReportPage } from './pages/yearly_report_page'

export type ReportRoutes = {
  YearlyReport: undefined
  Report: { title: string; request: Schemas['ReportRequest'] }
}

export const REPORT_SCREENS: ScreenDefinition[] = [
  defineScreen('YearlyReport', YearlyReportPage),
  defineScreen('Report', ReportPage)
]
