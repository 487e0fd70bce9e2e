import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useDevice } from '@/platform/device_context'
import type { IdentityProviderName } from '@/platform/identity_providers'
import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { GoogleLogo } from './google_logo'

const APPEARANCES = {
  apple: {
    frame: { backgroundColor: colors.black, borderColor: colors.black },
    textColor: colors.onPrimary,
    logo: <MaterialCommunityIcons name="apple" size={22} color={colors.onPrimary} />
  },
  google: {
    frame: { backgroundColor: colors.card, borderColor: colors.inputBorder },
    textColor: colors.black,
    logo: <GoogleLogo />
  }
}

interface ProviderButtonProps {
  provider: IdentityProviderName
  isLoading: boolean
  onPress: () => void
}

export function ProviderButton({
  provider,
  isLoading,
  onPress
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation('auth')
  const { AppleButton } = useDevice().identity
  const { frame, textColor, logo } = APPEARANCES[provider]
  const label = t(`signIn.continueWith.${provider}`)

  if (provider === 'apple' && AppleButton && !isLoading) return <AppleButton onPress={onPress} />
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, frame]}
    >
      <View aria-hidden>{isLoading ? <ActivityIndicator color={textColor} /> : logo}</View>
      <AppText variant="bodyMedium" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill
  },
  label: { flexShrink: 1 }
})
