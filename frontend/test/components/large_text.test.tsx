import { render, screen } from '@testing-library/react-native'
import { Dimensions, StyleSheet } from 'react-native'

import { AppText } from '@/presentation/components/app_text'
import { TextInputField } from '@/presentation/components/form/text_input_field'

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
}

describe('AppText', () => {
  it.each([
    ['body', 30],
    ['section', 36],
    ['title', 38]
  ] as const)('lets %s text grow to %d points', (variant, expectedSize) => {
    render(<AppText variant={variant}>Toby</AppText>)
    const { style, maxFontSizeMultiplier } = screen.getByText('Toby').props

    expect(StyleSheet.flatten(style).fontSize * maxFontSizeMultiplier).toBeCloseTo(expectedSize)
  })
})

describe("a TextInputField's placeholder", () => {
  const field = <TextInputField label="Dosis" placeholder="Como dice la fórmula" hint="Opcional" />

  it('is inside the input at the normal font size', () => {
    setFontScale(1)
    render(field)

    expect(screen.getByPlaceholderText('Como dice la fórmula')).toBeOnTheScreen()
    expect(screen.getByText('Opcional')).toBeOnTheScreen()
  })

  it('joins the hint with large text', () => {
    setFontScale(2)
    render(field)

    expect(screen.queryByPlaceholderText('Como dice la fórmula')).toBeNull()
    expect(screen.getByText('Como dice la fórmula\nOpcional')).toBeOnTheScreen()
  })
})
