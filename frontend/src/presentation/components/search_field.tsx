import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { colors, MAXIMUM_FONT_SCALE, radius, spacing } from '@/theme/tokens'

import { inputStyles } from './form/input_styles'
import { IconButton } from './icon_button'
import { useHasLargeText } from './use_scaled_width'

interface SearchFieldProps {
  value: string
  onChange: (value: string) => void
  label: string
}

export function SearchField({ value, onChange, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  return (
    <View style={[inputStyles.frame, styles.frame]}>
      <Search color={colors.textSecondary} size={20} />
      <TextInput
        aria-label={label}
        placeholder={hasLargeText ? t('actions.search') : label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          label={t('actions.clear')}
          color={colors.textSecondary}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.lg, borderRadius: radius.pill }
})
