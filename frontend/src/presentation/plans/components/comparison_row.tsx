import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Plan } from '@/domain/plans'
import { useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { usePlan } from '@/sync/hooks/use_plan'
import { BAR_MAXIMUM_FONT_SCALE, colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { useScaledWidth } from '../../components/use_scaled_width'

const CELL_WIDTH = 62
/** On a narrower screen, or with large text, each label goes above its values. */
const MINIMUM_TABLE_WIDTH = 350

interface ComparisonRowProps {
  /** Absent in the heading row. */
  label?: string
  getValue(plan: Plan): string | boolean
}

export function ComparisonRow({ label, getValue }: ComparisonRowProps): ReactNode {
  const { t } = useTranslation('plans')
  const language = useLanguage()
  const currentPlan = usePlan()
  const isStacked = useScaledWidth() < MINIMUM_TABLE_WIDTH
  const cells = useCatalog().plans.map((plan) => ({ plan, value: getValue(plan) }))
  const spokenCells = cells.map(({ plan, value }) => {
    const text = typeof value === 'string' ? value : t(value ? 'comparison.yes' : 'comparison.no')
    return `${plan.name[language]}: ${text}`
  })

  return (
    <View
      accessible
      aria-hidden={!label}
      aria-label={[label, ...spokenCells].join('. ')}
      style={[!isStacked && styles.row, !!label && styles.divider]}
    >
      <AppText
        variant="caption"
        color={colors.text}
        style={[!!label && styles.label, !isStacked && styles.fill]}
      >
        {label}
      </AppText>
      <View style={styles.cells}>
        {cells.map(({ plan, value }) => (
          <View
            key={plan.code}
            style={[
              styles.cell,
              isStacked ? styles.stackedCell : styles.fixedCell,
              plan.code === currentPlan.code && styles.currentCell
            ]}
          >
            {value === true && <Check color={colors.success} size={18} strokeWidth={3} />}
            {value === false && <Minus color={colors.inputBorder} size={16} />}
            {typeof value === 'string' && (
              <AppText
                variant="small"
                color={colors.text}
                align="center"
                maxFontSizeMultiplier={isStacked ? BAR_MAXIMUM_FONT_SCALE : 1}
              >
                {value}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  divider: { borderTopWidth: 1, borderTopColor: colors.neutralTint },
  label: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  fill: { flex: 1 },
  cells: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  fixedCell: { width: CELL_WIDTH },
  stackedCell: { flex: 1, paddingHorizontal: spacing.xs },
  currentCell: { backgroundColor: colors.primaryTint }
})
