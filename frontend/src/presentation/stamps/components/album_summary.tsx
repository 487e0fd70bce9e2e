import BookOpen from 'lucide-react-native/icons/book-open'
import Lock from 'lucide-react-native/icons/lock'
import Palette from 'lucide-react-native/icons/palette'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Pet } from '@/domain/records'
import { findNextSlot, type StampAlbum } from '@/domain/stamp_album'
import { uncapitalizeText } from '@/i18n/formatters'
import { useLanguage } from '@/i18n/use_formatters'
import { useHousehold } from '@/sync/hooks/use_household'
import { colors, spacing } from '@/theme/tokens'

import { DecoratedPortrait } from '../../book/components/decorated_portrait'
import { useBookAccess } from '../../book/use_book_access'
import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { ProgressBar } from '../../components/progress_bar'
import { useAppNavigation } from '../../navigation/use_app_navigation'

interface AlbumSummaryProps {
  pet: Pet
  album: StampAlbum
}

export function AlbumSummary({ pet, album }: AlbumSummaryProps): ReactNode {
  const { t } = useTranslation('stamps')
  const language = useLanguage()
  const navigation = useAppNavigation()
  const { isOwner } = useHousehold()
  const { canOpenBook, appearance } = useBookAccess()
  const { earnedCount, slotCount } = album
  const total = t('album.total', { earnedCount, slotCount })
  const nextSlot = findNextSlot(album)
  const nextHint = nextSlot && (nextSlot.rule?.hint[language] ?? t('album.claimNext'))

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.portrait}>
          <DecoratedPortrait pet={pet} decoration={appearance.decoration} size={104} />
        </View>
        <View style={styles.texts}>
          <AppText variant="section" color={colors.onPrimary}>
            {total}
          </AppText>
          <ProgressBar
            fraction={earnedCount / slotCount}
            label={total}
            color={colors.highlight}
            trackColor={colors.onPrimaryOverlay}
          />
          {pet.active && (
            <AppText variant="caption" color={colors.onPrimary}>
              {nextHint
                ? t('album.next', { hint: uncapitalizeText(nextHint) })
                : t('album.complete')}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="onPrimary"
          icon={canOpenBook ? BookOpen : Lock}
          label={t('album.openBook')}
          onPress={() => navigation.navigate('Book', { petId: pet.id })}
          style={styles.action}
        />
        {isOwner && (
          <Button
            size="small"
            variant="primary"
            icon={Palette}
            label={t('album.decorate')}
            onPress={() => navigation.navigate('BookAppearance', { petId: pet.id })}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primaryDark },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portrait: { margin: -spacing.sm },
  texts: { flex: 1, gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 }
})
