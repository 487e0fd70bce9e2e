import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { Page } from '../../components/page'
import { useBottomInset } from '../../components/use_bottom_inset'
import { BrandHeader } from '../components/brand_header'
import { OnboardingSlide, SLIDE_NAMES } from '../components/onboarding_slide'
import { SlideIndicator } from '../components/slide_indicator'

interface OnboardingPageProps {
  onFinish: () => void
}

export function OnboardingPage({ onFinish }: OnboardingPageProps): ReactElement {
  const { t } = useTranslation('auth')
  const { width } = useWindowDimensions()
  const bottomInset = useBottomInset()
  const isMotionReduced = useReducedMotion()
  const pagerRef = useRef<ScrollView>(null)
  const [slideIndex, setSlideIndex] = useState(0)
  const isLastSlide = slideIndex === SLIDE_NAMES.length - 1

  function showNextSlide(): void {
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced })
  }

  return (
    <Page header={<BrandHeader />} body="fixed">
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {SLIDE_NAMES.map((name, index) => (
          <OnboardingSlide key={name} name={name} width={width} isCurrent={index === slideIndex} />
        ))}
      </ScrollView>
      <View style={[styles.controls, { paddingBottom: bottomInset + spacing.sm }]}>
        <SlideIndicator index={slideIndex} count={SLIDE_NAMES.length} />
        <Button
          label={t(isLastSlide ? 'onboarding.start' : 'onboarding.next')}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
        <Button label={t('onboarding.skip')} variant="text" size="small" onPress={onFinish} />
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.xl }
})
