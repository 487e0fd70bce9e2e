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

interface OptionListProps<Value> {
  options: readonly Option<Value>[]
  value: Value | null
  isSearchable: boolean
  onSelect: (value: Value) => void
}

export function OptionList<Value>({
  options,
  value,
  isSearchable,
  onSelect
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation()
  // State from outside a portal arrives one render late, and a native input then reverts its text.
  const [query, setQuery] = useState('')
  const matches = options.filter((option) => matchesQuery(option.label, query))

  return (
    <>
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
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {query !== '' && matches.length === 0 && (
        <AppText color={colors.textSecondary} align="center">
          {t('states.noResults', { query })}
        </AppText>
      )}
    </>
  )
}
