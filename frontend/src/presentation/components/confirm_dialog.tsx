import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal } from 'react-native-paper'

import { colors, radius, spacing } from '@/theme/tokens'

import { AppText } from './app_text'
import { Button } from './button'
import { Illustration } from './illustrations/illustration'
import type { ConfirmOptions } from './use_confirm'
import { useHasLargeText } from './use_scaled_width'

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  illustration,
  onAnswer
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('actions.close')}
      contentContainerStyle={[styles.dialog, hasLargeText && styles.wideDialog]}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        contentContainerStyle={[styles.content, hasLargeText && styles.wideContent]}
      >
        {illustration && !hasLargeText && <Illustration name={illustration} width={168} />}
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color={colors.textSecondary} align="center">
            {message}
          </AppText>
        )}
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="text"
              size="small"
              onPress={() => onAnswer(false)}
            />
          )}
        </View>
      </ScrollView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  wideDialog: { width: '94%' },
  wideContent: { paddingHorizontal: spacing.lg },
  buttons: { gap: spacing.xs, marginTop: spacing.md }
})
