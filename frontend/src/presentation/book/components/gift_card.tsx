import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getLaunchGiftLastDay } from '@/domain/launch_gift'
import { useFormatters } from '@/i18n/use_formatters'
import { useCatalog } from '@/sync/hooks/use_account'
import { useActivePets } from '@/sync/hooks/use_household'
import { spacing, tones } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Card } from '../../components/card'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import { StampArtwork } from '../../stamps/components/stamp_artwork'
import { useBookAccess } from '../use_book_access'

export function GiftCard(): ReactNode {
  const { t } = useTranslation('book')
  const { formatDate } = useFormatters()
  const navigation = useAppNavigation()
  const catalog = useCatalog()
  const [pet] = useActivePets()
  const { isGiftActive } = useBookAccess()
  if (!isGiftActive) return null

  const welcomeStamp = catalog.stamps.find(({ code }) => code === 'welcome')
  return (
    <Card
      style={styles.card}
      onPress={pet && (() => navigation.navigate('Book', { petId: pet.id }))}
    >
      {welcomeStamp && <StampArtwork definition={welcomeStamp} size={72} />}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={tones.stamp.color}>
          {t('gift.title')}
        </AppText>
        <AppText variant="caption" color={tones.stamp.color}>
          {t('gift.message', { date: formatDate(getLaunchGiftLastDay(catalog), 'long') })}
        </AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    backgroundColor: tones.stamp.tint
  },
  texts: { flex: 1, gap: 2 }
})
