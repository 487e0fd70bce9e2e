import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ThemeCode } from '@/domain/book_access'
import type { Stamp } from '@/domain/records'
import { getStampDate } from '@/domain/stamp_album'
import { useFormatters, useLanguage } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { bookThemes } from '@/theme/book_themes'
import { spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { StampArtwork } from '../../stamps/components/stamp_artwork'
import { BookLeaf } from './book_leaf'

const STAMP_SIZE = 64

interface MomentsLeafProps {
  theme: ThemeCode
  moments: Stamp[]
}

export function MomentsLeaf({ theme, moments }: MomentsLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const language = useLanguage()
  const { formatDate } = useFormatters()
  const definitions = useCatalog().stamps
  const rows = moments.flatMap((stamp) => {
    const definition = definitions.find(({ code }) => code === stamp.code)
    return definition ? [{ definition, stamp }] : []
  })
  const { ink, secondaryInk, line } = bookThemes[theme]

  return (
    <BookLeaf theme={theme} title={t('moments.title')}>
      <View style={styles.timeline}>
        <View style={[styles.line, { backgroundColor: line }]} />
        {rows.map(({ definition, stamp }) => (
          <View key={definition.code} style={styles.moment}>
            <StampArtwork definition={definition} size={STAMP_SIZE} />
            <View style={styles.texts}>
              <AppText variant="bodyBold" color={ink}>
                {definition.title[language]}
              </AppText>
              <AppText variant="caption" color={secondaryInk}>
                {formatDate(getStampDate(stamp), 'long')}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </BookLeaf>
  )
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  line: {
    position: 'absolute',
    top: STAMP_SIZE / 2,
    bottom: STAMP_SIZE / 2,
    left: STAMP_SIZE / 2 - 1,
    width: 2
  },
  moment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 }
})
