import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { colors } from '@/theme/tokens'

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop }
})
