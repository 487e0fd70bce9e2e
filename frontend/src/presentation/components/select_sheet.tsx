import Check from 'lucide-react-native/icons/check'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { matchesQuery } from '@/domain/search_text'
import { colors } from '@/theme/tokens'

import { AppText } from './app_text'
import { MenuRow } from './menu_row'
import type { Option } from './option'
import { SearchField } from './search_field'
import { Sheet } from './sheet'

const MINIMUM_SEARCHABLE_OPTION_COUNT = 9

interface SelectSheetProps<Value> {
  isOpen: boolean
  onClose: () => void
  title: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** A single choice among `options`, with a search field when they are many. */
export function SelectSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange
}: SelectSheetProps<Value>): ReactElement | null {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  if (!isOpen) return null

  const isSearchable = options.length >= MINIMUM_SEARCHABLE_OPTION_COUNT
  const matches = options.filter((option) => matchesQuery(option.label, query))

  function closeSheet(): void {
    setQuery('')
    onClose()
  }

  return (
    <Sheet isOpen onClose={closeSheet} title={title} isFullHeight={isSearchable}>
      {isSearchable && (
        <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
      )}
      <View role="radiogroup">
        {matches.map((option) => (
          <MenuRow
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            role="radio"
            isChecked={option.value === value}
            trailing={option.value === value ? <Check color={colors.primary} size={22} /> : null}
            onPress={() => {
              closeSheet()
              onChange(option.value)
            }}
          />
        ))}
      </View>
      {query !== '' && matches.length === 0 && (
        <AppText color={colors.textSecondary} align="center">
          {t('states.noResults', { query })}
        </AppText>
      )}
    </Sheet>
  )
}
