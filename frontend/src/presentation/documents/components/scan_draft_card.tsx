import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { estimatePdfBytes } from '@/domain/document_file'
import type { ScanDraft } from '@/sync/storage/scan_draft_store'
import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { Button } from '../../components/button'
import { Card } from '../../components/card'
import { useConfirm } from '../../components/use_confirm'
import { useDocumentSummary } from '../use_document_summary'

interface ScanDraftCardProps {
  draft: ScanDraft
  onContinue: () => void
  onDiscard: () => void
}

/** Offers the scan that was in progress when the app last closed. */
export function ScanDraftCard({ draft, onContinue, onDiscard }: ScanDraftCardProps): ReactNode {
  const { t } = useTranslation(['documents', 'common'])
  const getSummary = useDocumentSummary()
  const confirm = useConfirm()
  const { title, pages } = draft

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage', { count: pages.length }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true
    })
    if (isConfirmed) onDiscard()
  }

  return (
    <Card>
      <View style={styles.summary}>
        <Image source={pages[0]?.uri} cachePolicy="memory" style={styles.firstPage} />
        <View style={styles.texts}>
          <AppText variant="bodyMedium">{t('draft.title')}</AppText>
          {title !== '' && <AppText numberOfLines={2}>{title}</AppText>}
          <AppText variant="caption">
            {getSummary({ pages: pages.length, bytes: estimatePdfBytes(pages) })}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          size="small"
          label={t('draft.continue')}
          style={styles.button}
          onPress={onContinue}
        />
        <Button
          variant="dangerText"
          size="small"
          label={t('common:actions.discard')}
          style={styles.button}
          onPress={() => void confirmDiscard()}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  firstPage: {
    width: 60,
    height: 80,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.dashedBorder,
    backgroundColor: colors.neutralTint
  },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 }
})
