import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { AGENDA_CATEGORIES } from '@/domain/agenda'
import type { Pet } from '@/domain/records'
import { colors, spacing } from '@/theme/tokens'

import { Chip } from '../../components/chip'
import { SelectSheet } from '../../components/select_sheet'
import { RECORD_KINDS } from '../../records/record_kinds'
import type { AgendaFilter } from '../use_agenda_events'

interface AgendaFiltersProps {
  pets: Pet[]
  filter: AgendaFilter
  onChange(filter: AgendaFilter): void
}

export function AgendaFilters({ pets, filter, onChange }: AgendaFiltersProps): ReactNode {
  const { t } = useTranslation('agenda')
  const [isPetSheetOpen, setIsPetSheetOpen] = useState(false)
  const petName = pets.find(({ id }) => id === filter.petId)?.name

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {pets.length > 1 && (
          <>
            <Chip
              label={petName ?? t('filters.pet')}
              accessibilityLabel={t('filters.petValue', { name: petName ?? t('filters.allPets') })}
              icon={PawPrint}
              isRaised
              isSelected={petName !== undefined}
              onPress={() => setIsPetSheetOpen(true)}
            />
            <View style={styles.divider} />
          </>
        )}
        <View role="radiogroup" aria-label={t('filters.category')} style={styles.categories}>
          {[null, ...AGENDA_CATEGORIES].map((category) => (
            <Chip
              key={category ?? 'all'}
              role="radio"
              label={t(category ? `categories.${category}` : 'filters.allCategories')}
              icon={category ? RECORD_KINDS[category].icon : undefined}
              isRaised
              isSelected={category === filter.category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </View>
      </ScrollView>
      <SelectSheet<string | null>
        isOpen={isPetSheetOpen}
        onClose={() => setIsPetSheetOpen(false)}
        title={t('filters.pet')}
        options={[
          { value: null, label: t('filters.allPets') },
          ...pets.map(({ id, name }) => ({ value: id, label: name }))
        ]}
        value={filter.petId}
        onChange={(petId) => onChange({ ...filter, petId })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  categories: { flexDirection: 'row', gap: spacing.sm },
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.dashedBorder }
})
