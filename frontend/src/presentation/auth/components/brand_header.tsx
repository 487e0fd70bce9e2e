import Languages from 'lucide-react-native/icons/languages'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLanguage } from '@/i18n/use_formatters'
import { BAR_MAXIMUM_FONT_SCALE, colors, MINIMUM_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { LogoMark } from '../../components/illustrations/logo_mark'
import { Touchable } from '../../components/touchable'

/** The header before sign-in. A new account keeps the language chosen here. */
export function BrandHeader(): ReactElement {
  const { t, i18n } = useTranslation(['auth', 'settings'])
  const insets = useSafeAreaInsets()
  const otherLanguage = useLanguage() === 'es' ? 'en' : 'es'
  const textProps = { color: colors.onPrimary, maxFontSizeMultiplier: BAR_MAXIMUM_FONT_SCALE }

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <LogoMark size={48} />
      <AppText variant="title" {...textProps} style={styles.name}>
        {t('appName')}
      </AppText>
      <Touchable onPress={() => void i18n.changeLanguage(otherLanguage)} style={styles.language}>
        <Languages color={colors.onPrimary} size={18} />
        <AppText variant="label" {...textProps}>
          {t(`settings:language.names.${otherLanguage}`)}
        </AppText>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.primary
  },
  name: { flex: 1 },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: spacing.sm
  }
})
