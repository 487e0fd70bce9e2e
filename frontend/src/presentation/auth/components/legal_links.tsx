import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { colors, MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Touchable } from '../../components/touchable'
import { useOpenLegalPage, type LegalPageName } from '../use_open_legal_page'

const PAGE_NAMES: LegalPageName[] = ['privacy', 'terms']

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('auth')
  const openLegalPage = useOpenLegalPage()
  return (
    <View style={styles.row}>
      {PAGE_NAMES.map((name) => (
        <Touchable key={name} role="link" onPress={() => openLegalPage(name)} style={styles.link}>
          <AppText variant="captionMedium" color={colors.link} style={styles.label}>
            {t(`legal.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl },
  link: { justifyContent: 'center', minHeight: MINIMUM_TOUCH_SIZE },
  label: { textDecorationLine: 'underline' }
})
