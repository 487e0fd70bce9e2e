import type { ReactNode, Ref } from 'react'
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native'

type ScalableProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>

/** In react-native-web, Text and TextInput are results of `forwardRef`. */
interface ForwardRefComponent {
  render(props: ScalableProps, ref: Ref<unknown>): ReactNode
}

function scaleProps(props: ScalableProps, fontScale: number): ScalableProps {
  if (props.allowFontScaling === false) return props
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity)
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style)
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier
  }
  return { ...props, style: [props.style, scaledStyle] }
}

/**
 * Applies a phone's font size setting, which react-native-web lacks. Call it before the first
 * render. It does not simulate `adjustsFontSizeToFit`.
 */
export function simulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref)
  }

  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale
  }
  setWindowFontScale()
  // react-native-web resets `fontScale` to 1 on every resize.
  Dimensions.addEventListener('change', setWindowFontScale)
}
