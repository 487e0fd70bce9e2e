import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useDevice } from '@/platform/device_context'
import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from '../../components/app_text'
import { EmptyState } from '../../components/empty_state'
import { useBottomInset } from '../../components/use_bottom_inset'
import { PasswordPrompt } from './password_prompt'

interface PdfReaderProps {
  uri: string
}

/** Shows a PDF that is on the phone. Its password stays in memory only while it is open. */
export function PdfReader({ uri }: PdfReaderProps): ReactNode {
  const { t } = useTranslation('documents')
  const { PdfView } = useDevice()
  const bottomInset = useBottomInset()
  const [status, setStatus] = useState<'open' | 'locked' | 'unreadable'>('open')
  const [password, setPassword] = useState<string>()
  const [pageCount, setPageCount] = useState<number | null>(null)
  const [pageNumber, setPageNumber] = useState(1)

  function tryPassword(text: string): void {
    setPassword(text)
    setStatus('open')
  }

  if (status === 'locked') return <PasswordPrompt wrongPassword={password} onSubmit={tryPassword} />
  if (status === 'unreadable') {
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        <EmptyState
          illustration="error"
          title={t('viewer.unreadableTitle')}
          message={t('viewer.unreadableMessage')}
        />
      </ScrollView>
    )
  }
  return (
    <View style={styles.reader}>
      <PdfView
        uri={uri}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onPasswordRequired={() => setStatus('locked')}
        onError={() => setStatus('unreadable')}
      />
      {pageCount !== null && (
        <View style={[styles.position, { bottom: bottomInset + spacing.lg }]}>
          <AppText variant="captionMedium" color={colors.onPrimary}>
            {t('pagePosition', { pageNumber, pageCount })}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  reader: { flex: 1, backgroundColor: colors.neutralTint },
  position: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none'
  }
})
