import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Card } from './card'

interface QrCodeCardProps {
  value: string
  label: string
  caption?: string
  children?: ReactNode
}

export function QrCodeCard({ value, label, caption, children }: QrCodeCardProps): ReactElement {
  return (
    <Card>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <QRCode
          value={value}
          size={184}
          color={colors.inverseSurface}
          backgroundColor={colors.card}
        />
      </View>
      {!!caption && (
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      )}
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 6,
    borderColor: colors.primaryTint
  }
})
