import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getDefaultReportYear, listReportYears } from '@/domain/report_years'
import { usePets } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'

import { ChipGroup } from '../../components/chip_group'
import { EmptyState } from '../../components/empty_state'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Page } from '../../components/page'
import { PageIntro } from '../../components/page_intro'
import { SectionHeader } from '../../components/section_header'
import { useToday } from '../../components/use_now'
import type { PageProps } from '../../navigation/screen_definition'
import { PetPhoto } from '../../records/components/pet_photo'
import { LockedYearlyReport } from '../components/locked_yearly_report'

export function YearlyReportPage({ navigation }: PageProps<'YearlyReport'>): ReactNode {
  const { t } = useTranslation('reports')
  const today = useToday()
  const pets = usePets()
  const isIncluded = usePlan().features.includes('yearly_report')
  const years = listReportYears(pets, today)
  const [year, setYear] = useState(getDefaultReportYear(years, today))

  if (!isIncluded || pets.length === 0) {
    return (
      <Page title={t('yearly.title')}>
        {isIncluded ? (
          <EmptyState
            illustration="pets"
            title={t('yearly.emptyTitle')}
            message={t('yearly.emptyMessage')}
          />
        ) : (
          <LockedYearlyReport />
        )}
      </Page>
    )
  }
  return (
    <Page title={t('yearly.title')}>
      <PageIntro illustration="agenda" title={t('yearly.heading')} message={t('yearly.message')} />
      <ChipGroup
        isScrollable
        label={t('yearly.year')}
        options={years.map((value) => ({ value, label: String(value) }))}
        selectedValues={[year]}
        onSelect={setYear}
      />
      <SectionHeader title={t('yearly.choosePet')} />
      <MenuGroup>
        {pets.map((pet) => (
          <MenuRow
            key={pet.id}
            leading={<PetPhoto pet={pet} size={40} />}
            title={pet.name}
            subtitle={t('yearly.create', { year })}
            onPress={() =>
              navigation.navigate('Report', {
                title: `${t('yearly.title')} ${year}`,
                request: { pet_id: pet.id, kind: 'yearly', year }
              })
            }
          />
        ))}
      </MenuGroup>
    </Page>
  )
}
