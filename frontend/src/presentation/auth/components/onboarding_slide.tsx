import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { colors, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Illustration } from '../../components/illustrations/illustration'
import { RECORD_ICONS } from '../../components/record_icons'
import { RecordRow } from '../../components/record_row'
import { useHasTallViewport } from '../../components/use_has_tall_viewport'
import { useHasLargeText } from '../../components/use_scaled_width'

export const SLIDE_NAMES = ['record', 'reminders', 'family'] as const

const ARTWORK = {
  record: { illustration: 'pets', kind: 'weight' },
  reminders: { illustration: 'reminders', kind: 'vaccine' },
  family: { illustration: 'members', kind: 'medicine' }
} as const

interface OnboardingSlideProps {
  name: (typeof SLIDE_NAMES)[number]
  width: number
  isCurrent: boolean
}

export function OnboardingSlide({ name, width, isCurrent }: OnboardingSlideProps): ReactElement {
  const { t } = useTranslation('auth')
  const { height } = useWindowDimensions()
  const hasTallViewport = useHasTallViewport()
  const hasLargeText = useHasLargeText()
  const { illustration, kind } = ARTWORK[name]

  return (
    <ScrollView aria-hidden={!isCurrent} style={{ width }} contentContainerStyle={styles.slide}>
      <View aria-hidden>
        <Illustration name={illustration} width={Math.min(width - spacing.xxl, height * 0.38)} />
        {hasTallViewport && !hasLargeText && (
          <View style={styles.example}>
            <RecordRow
              tone={kind}
              icon={RECORD_ICONS[kind]}
              title={t(`onboarding.${name}.exampleTitle`)}
              status={{ text: t(`onboarding.${name}.exampleStatus`), tone: kind }}
            />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" align="center">
          {t(`onboarding.${name}.title`)}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t(`onboarding.${name}.message`)}
        </AppText>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg
  },
  example: { marginTop: -spacing.md, marginHorizontal: spacing.sm },
  texts: { gap: spacing.sm }
})
