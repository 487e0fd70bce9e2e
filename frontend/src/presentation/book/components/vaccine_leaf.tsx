import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import type { Vaccine } from '@/domain/records'
import { getVaccineName } from '@/i18n/record_names'
import { useFormatters } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { bookThemes } from '@/theme/book_themes'
import { radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { BookLeaf } from './book_leaf'
import { LeafMessage } from './leaf_message'

interface VaccineLeafProps {
  theme: ThemeCode
  vaccines: Vaccine[]
  /** The card is padded to this length with blank rows, like a paper one. */
  rowCount: number
}

export function VaccineLeaf({ theme: themeCode, vaccines, rowCount }: VaccineLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const { formatDate } = useFormatters()
  const catalog = useCatalog()
  const theme = bookThemes[themeCode]

  if (vaccines.length === 0) {
    return (
      <BookLeaf theme={themeCode} title={t('vaccines.title')}>
        <LeafMessage theme={theme} illustration="vaccines" message={t('vaccines.empty')} />
      </BookLeaf>
    )
  }
  return (
    <BookLeaf theme={themeCode} title={t('vaccines.title')}>
      <View style={[styles.card, { borderColor: theme.line, backgroundColor: theme.paper.color }]}>
        {vaccines.map((vaccine, index) => (
          <View
            key={vaccine.id}
            style={[styles.row, { borderColor: theme.line, borderTopWidth: index > 0 ? 1 : 0 }]}
          >
            <View style={styles.texts}>
              <AppText variant="bodyBold" color={theme.ink}>
                {getVaccineName(catalog, vaccine)}
              </AppText>
              <AppText variant="caption" color={theme.secondaryInk}>
                {formatDate(vaccine.given_on)}
                {!!vaccine.batch && ` · ${t('vaccines.batch', { batch: vaccine.batch })}`}
              </AppText>
            </View>
            <View style={[styles.seal, { borderColor: theme.accent }]}>
              <Syringe color={theme.accent} size={20} />
            </View>
          </View>
        ))}
        {Array.from({ length: rowCount - vaccines.length }, (_, index) => (
          <View key={index} style={[styles.row, styles.blankRow, { borderColor: theme.line }]}>
            <View style={[styles.seal, { borderColor: theme.line }]} />
          </View>
        ))}
      </View>
      <AppText variant="small" color={theme.secondaryInk} align="center">
        {t('vaccines.disclaimer')}
      </AppText>
    </BookLeaf>
  )
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderRadius: radius.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  blankRow: { justifyContent: 'flex-end', borderTopWidth: 1 },
  texts: { flex: 1 },
  seal: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.pill
  }
})
