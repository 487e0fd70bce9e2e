import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useHousehold } from '@/sync/hooks/use_household'
import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { useScaledWidth } from '../../components/use_scaled_width'
import { HouseholdsSheet } from './households_sheet'

const MINIMUM_WIDTH_FOR_TITLE = 360

export function HouseholdSwitcher(): ReactNode {
  const { t } = useTranslation('household')
  const { name } = useHousehold().household
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const isNarrow = useScaledWidth() < MINIMUM_WIDTH_FOR_TITLE

  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        <AppText
          variant={isNarrow ? 'section' : 'title'}
          color={colors.onPrimary}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAXIMUM_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <ChevronDown color={colors.onPrimary} size={20} />
      </Touchable>
      <HouseholdsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MINIMUM_TOUCH_SIZE,
    // The touch area is taller than the line of text that it holds.
    marginVertical: -6,
    paddingVertical: 6
  },
  name: { flexShrink: 1 }
})
