import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { YearlyReportPage } from './pages/yearly_report_page'

export type ReportRoutes = {
  YearlyReport: undefined
}

export const REPORT_SCREENS: ScreenDefinition[] = [defineScreen('YearlyReport', YearlyReportPage)]
