import type { ReactNode } from 'react'

export function YearlyReportPage(): ReactNode {
  return null
}
