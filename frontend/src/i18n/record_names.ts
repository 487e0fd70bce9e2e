import type { DueItem } from '@/domain/due_items'
import type { Vaccine } from '@/domain/records'
import { findVaccineGroup, type VaccineCatalog } from '@/domain/vaccine_schedule'

import { getLanguage, i18n } from './i18n'

/** Returns a scheduled vaccine's name in the reader's language, or the name that was typed. */
export function getVaccineName(catalog: VaccineCatalog, vaccine: Vaccine): string {
  return findVaccineGroup(catalog, vaccine.schedule_code)?.name[getLanguage()] ?? vaccine.name
}

export function getDueItemName(catalog: VaccineCatalog, item: DueItem): string {
  switch (item.recordType) {
    case 'vaccines':
      return getVaccineName(catalog, item.record)
    case 'dewormings':
      return i18n.t(`records:due.deworming.${item.record.deworming_type}`)
    case 'visits':
      return i18n.t('records:due.checkup')
  }
}
