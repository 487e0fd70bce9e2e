import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, radius, spacing, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import type { GuideStep } from '../use_guide_progress'

interface GuideStepRowProps {
  step: GuideStep
  number: number
  isCompleted: boolean
  onPress(): void
}

export function GuideStepRow({ step, number, isCompleted, onPress }: GuideStepRowProps): ReactNode {
  const { t } = useTranslation('book')
  const title = t(`guide.${step}.title`)
  const { color, tint } = isCompleted ? tones.success : tones.stamp

  return (
    <Touchable
      aria-label={isCompleted ? t('guide.completedStep', { title }) : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.marker, { backgroundColor: tint }]}>
        {isCompleted ? (
          <Check color={color} size={18} strokeWidth={3} />
        ) : (
          <AppText variant="bodyBold" color={color} allowFontScaling={false}>
            {number}
          </AppText>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="caption">{t(`guide.${step}.detail`)}</AppText>
      </View>
      <ChevronRight color={colors.textSecondary} size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingVertical: 6
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill
  },
  texts: { flex: 1 }
})
