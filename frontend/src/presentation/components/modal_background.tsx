import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface ModalBackgroundProps {
  isCovered: boolean
  children: ReactNode
}

/**
 * Hides `children` from screen readers while a layer covers them. `aria-modal` does not: Android
 * ignores it, and iOS applies it only to siblings, which a portal's content lacks.
 */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  return (
    <View
      // A view that is flattened in one state only would move the native screens to a new parent.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ background: { flex: 1 } })
